import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Confirmation } from "@/components/common/Confirmation";
import { ROUTES } from "@/config/routes";
import { useLock } from "@/features/lock/hooks/useLock";
import { useSessionStore } from "@/providers/appContext";

import { SignOutConfirmation } from "./SignOut";

export function RetakeConfirmation({ onClose }) {
  const { t } = useTranslation();

  function openCamera() {
    onClose();
    router.navigate(ROUTES.retakeSelfie);
  }

  return (
    <Confirmation
      icon="camera"
      tone="warning"
      title={t("settings.retakeTitle")}
      body={t("settings.retakeBody")}
      confirmLabel={t("settings.retakeConfirm")}
      onConfirm={openCamera}
      onClose={onClose}
    />
  );
}

export function NoScreenLockConfirmation({ onClose }) {
  const { t } = useTranslation();

  return (
    <SignOutConfirmation
      icon="lock"
      title={t("lock.noScreenLockTitle")}
      body={t("lock.noScreenLock")}
      confirmLabel={t("lock.signInAgain")}
      onClose={onClose}
    />
  );
}

export function DeleteAccountConfirmation({ onClose }) {
  const { t } = useTranslation();
  const lock = useLock();
  const deleteAccount = useSessionStore((state) => state.deleteAccount);

  async function deleteAsOwner() {
    if (!lock.isEnabled || (await lock.promptOwner())) await deleteAccount();
  }

  if (lock.isEnabled && lock.enrollment === "none")
    return <NoScreenLockConfirmation onClose={onClose} />;
  return (
    <Confirmation
      icon="trash-2"
      title={t("settings.deleteTitle")}
      body={t("settings.deleteBody")}
      confirmLabel={t("settings.deleteConfirm")}
      onConfirm={deleteAsOwner}
      onClose={onClose}
    />
  );
}
