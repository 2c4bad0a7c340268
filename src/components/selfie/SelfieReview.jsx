import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { ErrorNotice } from "@/components/common/Notice";
import { Page } from "@/components/common/Page";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useProfileStore } from "@/providers/appContext";
import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

import { OvalGuide } from "./OvalGuide";

function UploadProgress({ label, percent }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
    >
      <View style={[styles.bar, { backgroundColor: colors.brand, width: `${percent}%` }]} />
    </View>
  );
}

export function SelfieReview({ header, photoUri, onRetake, onSaved }) {
  const { t } = useTranslation();
  const replaceSelfie = useProfileStore((state) => state.replaceSelfie);
  const [percent, setPercent] = useState(0);

  const upload = useAsyncAction(async () => {
    setPercent(0);
    await replaceSelfie(photoUri, (fraction) => setPercent(Math.round(fraction * 100)));
    onSaved?.();
  });

  const progressLabel = t("selfie.uploading", { percent });
  const confirmLabel = upload.error ? t("common.retry") : t("selfie.confirm");
  const footer = (
    <>
      <ErrorNotice error={upload.error} />
      {upload.isPending && <UploadProgress label={progressLabel} percent={percent} />}
      <Button
        label={upload.isPending ? progressLabel : confirmLabel}
        isBusy={upload.isPending}
        onPress={upload.run}
      />
      <Button
        variant="secondary"
        label={t("selfie.retake")}
        isDisabled={upload.isPending}
        onPress={onRetake}
      />
    </>
  );

  return (
    <Page header={header} footer={footer}>
      <OvalGuide title={t("selfie.reviewTitle")} body={t("selfie.reviewIntro")}>
        <Image
          accessible
          aria-label={t("selfie.yourPhoto")}
          source={{ uri: photoUri }}
          style={StyleSheet.absoluteFill}
        />
      </OvalGuide>
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.pill, height: 6 },
});
