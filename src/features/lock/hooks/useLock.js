import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useForegroundTask } from "@/hooks/useForegroundTask";
import { useLockStore, useProfileStore } from "@/providers/appContext";

export function useLock() {
  const { t } = useTranslation();
  const isEnabled = useProfileStore((state) => state.delegate?.biometricLock ?? true);
  const enrollment = useLockStore((state) => state.enrollment);
  const refreshEnrollment = useLockStore((state) => state.refreshEnrollment);
  const verifyOwner = useLockStore((state) => state.verifyOwner);

  useForegroundTask(refreshEnrollment);

  const promptOwner = useCallback(
    ({ prefersPasscode = false } = {}) => {
      const labels = {
        promptMessage: t("lock.prompt"),
        cancelLabel: t("common.cancel"),
        fallbackLabel: t("lock.usePasscode"),
      };
      return verifyOwner({ labels, prefersPasscode });
    },
    [t, verifyOwner],
  );

  return { isEnabled, enrollment, promptOwner };
}
