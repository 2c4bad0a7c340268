import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { selectIsOffline } from "@/features/connection/connection.store";
import { useForegroundTask } from "@/hooks/useForegroundTask";
import { useConnectionStore, useProfileStore } from "@/providers/appContext";

/** Stores the app's language on the server, which writes pushes in it. */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const serverLanguage = useProfileStore((state) => state.delegate?.language ?? language);
  const updateProfile = useProfileStore((state) => state.updateProfile);
  const isOffline = useConnectionStore(selectIsOffline);

  const saveLanguage = useCallback(() => updateProfile({ language }), [language, updateProfile]);
  useForegroundTask(saveLanguage, serverLanguage !== language && !isOffline);
}
