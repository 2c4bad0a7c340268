import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Page } from "@/components/common/Page";
import { StatusMessage } from "@/components/common/StatusMessage";
import { showToast } from "@/components/common/Toasts";
import { LockGate } from "@/components/lock/LockGate";
import { closeScreen } from "@/components/navigation/navigation";
import { TopBar } from "@/components/navigation/TopBar";
import { SignOutButton } from "@/components/settings/SignOut";
import { useCameraAccess } from "@/features/profile/hooks/useCameraAccess";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useAppContext } from "@/providers/appContext";
import { ThemeProvider } from "@/providers/ThemeProvider";

import { SelfieCapture } from "./SelfieCapture";

function CameraDenied({ body, header, exitButton }) {
  const { t } = useTranslation();
  const openSettings = useAsyncAction(useAppContext().services.openSystemSettings);
  const footer = (
    <>
      <Button icon="external-link" label={t("common.openSettings")} onPress={openSettings.run} />
      {exitButton}
    </>
  );

  return (
    <Page header={header} footer={footer}>
      <StatusMessage icon="camera-off" tone="warning" title={t("selfie.deniedTitle")} body={body} />
    </Page>
  );
}

function SelfieFlow({ deniedBody, ...screenProps }) {
  const cameraAccess = useCameraAccess();

  if (cameraAccess === "denied") return <CameraDenied body={deniedBody} {...screenProps} />;
  return (
    <ThemeProvider scheme="dark">
      <SelfieCapture hasCameraAccess={cameraAccess === "granted"} {...screenProps} />
    </ThemeProvider>
  );
}

/** The route guard leaves this screen as soon as the account has a selfie. */
export function FirstSelfieScreen() {
  const { t } = useTranslation();

  return <SelfieFlow deniedBody={t("selfie.deniedBody")} exitButton={<SignOutButton />} />;
}

export function RetakeSelfieScreen() {
  const { t } = useTranslation();

  function finishRetake() {
    showToast(t("selfie.updated"));
    closeScreen();
  }

  return (
    <LockGate title={t("lock.selfieTitle")}>
      <SelfieFlow
        deniedBody={t("selfie.deniedRetakeBody")}
        header={<TopBar isModal />}
        onSaved={finishRetake}
      />
    </LockGate>
  );
}
