import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { ErrorNotice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { StatusMessage } from "@/components/common/StatusMessage";
import { TopBar } from "@/components/navigation/TopBar";
import { SignOutButton } from "@/components/settings/SignOut";
import { useLockStore } from "@/providers/appContext";

function UnlockButtons({ enrollment, unlock }) {
  const { t } = useTranslation();

  if (enrollment === "none")
    return <SignOutButton variant="primary" label={t("lock.signInAgain")} />;
  return (
    <>
      <ErrorNotice error={unlock.error} />
      <Button
        icon="unlock"
        label={t("lock.unlock")}
        isBusy={unlock.isPending}
        onPress={unlock.run}
      />
      {enrollment === "biometrics" && (
        <Button
          variant="secondary"
          label={t("lock.usePasscode")}
          onPress={() => unlock.run({ prefersPasscode: true })}
        />
      )}
    </>
  );
}

/** Without `unlock` it has no buttons, and only covers the content. */
export function LockedScreen({ title, isTab, unlock }) {
  const { t } = useTranslation();
  const enrollment = useLockStore((state) => state.enrollment);

  return (
    <Page
      isAboveTabBar={isTab}
      header={!isTab && <TopBar />}
      footer={unlock && <UnlockButtons enrollment={enrollment} unlock={unlock} />}
    >
      <StatusMessage
        icon="lock"
        title={title}
        body={enrollment === "none" ? t("lock.noScreenLock") : t("lock.body")}
      />
    </Page>
  );
}
