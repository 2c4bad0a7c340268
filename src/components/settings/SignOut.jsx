import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Confirmation } from "@/components/common/Confirmation";
import { Sheet } from "@/components/common/Sheet";
import { useSessionStore } from "@/providers/appContext";

/** `props` are those of Confirmation, and replace the default texts. */
export function SignOutConfirmation(props) {
  const { t } = useTranslation();
  const signOut = useSessionStore((state) => state.signOut);

  return (
    <Confirmation
      icon="log-out"
      tone="warning"
      title={t("settings.signOutTitle")}
      body={t("settings.signOutBody")}
      confirmLabel={t("settings.signOutConfirm")}
      onConfirm={signOut}
      {...props}
    />
  );
}

/** The way out of a screen from which Settings cannot be reached. */
export function SignOutButton({ variant = "secondary", label }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Button
        variant={variant}
        label={label ?? t("settings.signOut")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet onClose={closeSheet}>{isOpen && <SignOutConfirmation onClose={closeSheet} />}</Sheet>
    </>
  );
}
