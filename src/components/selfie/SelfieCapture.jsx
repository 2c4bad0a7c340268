import { CameraView } from "expo-camera";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { StatusMessage } from "@/components/common/StatusMessage";
import { shrinkSelfie } from "@/features/profile/shrinkSelfie";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useAppContext } from "@/providers/appContext";

import { OvalGuide } from "./OvalGuide";
import { SelfieReview } from "./SelfieReview";
import { ShutterButton } from "./ShutterButton";

function SelfieCamera({ hasCameraAccess, header, exitButton, onCapture }) {
  const { t } = useTranslation();
  const { services, reportError } = useAppContext();
  const cameraRef = useRef(null);
  const [cameraStatus, setCameraStatus] = useState("starting");

  const capture = useAsyncAction(async () => {
    const photo = await cameraRef.current.takePictureAsync();
    try {
      onCapture(await shrinkSelfie(photo));
    } finally {
      services.selfieFiles.deleteCapture(photo.uri).catch(reportError);
    }
  });

  if (cameraStatus === "failed") {
    const restartCamera = () => setCameraStatus("starting");
    const footer = (
      <>
        <Button icon="refresh-cw" label={t("common.retry")} onPress={restartCamera} />
        {exitButton}
      </>
    );
    return (
      <Page header={header} footer={footer}>
        <StatusMessage
          icon="camera-off"
          tone="warning"
          title={t("selfie.cameraFailedTitle")}
          body={t("selfie.cameraFailedBody")}
        />
      </Page>
    );
  }

  const footer = (
    <>
      {capture.error && <Notice tone="danger" text={t("selfie.captureFailed")} />}
      <ShutterButton
        isDisabled={cameraStatus !== "ready" || capture.isPending}
        onPress={capture.run}
      />
    </>
  );
  return (
    <Page header={header} footer={footer}>
      <OvalGuide title={t("selfie.title")} body={t("selfie.intro")} hasTips>
        {hasCameraAccess && (
          <CameraView
            ref={cameraRef}
            facing="front"
            onCameraReady={() =>
              setCameraStatus((status) => (status === "failed" ? status : "ready"))
            }
            onMountError={() => setCameraStatus("failed")}
            style={StyleSheet.absoluteFill}
          />
        )}
      </OvalGuide>
    </Page>
  );
}

/** The camera, then the review of its photo. */
export function SelfieCapture({ onSaved, ...cameraProps }) {
  const { services, reportError } = useAppContext();
  const [photoUri, setPhotoUri] = useState(null);

  useEffect(() => {
    if (!photoUri) return undefined;
    return () => {
      services.selfieFiles.deleteCapture(photoUri).catch(reportError);
    };
  }, [photoUri, reportError, services]);

  if (!photoUri) return <SelfieCamera {...cameraProps} onCapture={setPhotoUri} />;
  return (
    <SelfieReview
      header={cameraProps.header}
      photoUri={photoUri}
      onRetake={() => setPhotoUri(null)}
      onSaved={onSaved}
    />
  );
}
