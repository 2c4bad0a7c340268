import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { AppText } from "@/components/common/AppText";
import { Spinner } from "@/components/common/Spinner";
import { useQrPayload } from "@/features/passes/hooks/useQrPayload";
import { getSecondsLeftInWindow, getWindowIndex } from "@/features/passes/qrPayload";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { FIXED_COLORS } from "@/theme/colors";

import { CountdownRing } from "./CountdownRing";

/** Four modules of the smallest symbol that holds a payload: version 7, 45 modules wide. */
const QUIET_ZONE_RATIO = 4 / 45;
const SPINNER_DELAY_MS = 300;

const QrSymbol = memo(function QrSymbol({ passId, secret, windowIndex, size }) {
  const { t } = useTranslation();
  const payload = useQrPayload({ passId, secret, windowIndex });

  if (!payload) return null;
  return (
    <View accessible role="img" aria-label={t("gate.qrLabel")}>
      <QRCode
        value={payload}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={FIXED_COLORS.black}
        backgroundColor={FIXED_COLORS.white}
      />
    </View>
  );
});

/** Shows a spinner while `secret` is null. */
export function RotatingQr({ pass, secret, nowMs, qrSize, ringColor }) {
  const { t } = useTranslation();
  // Unmounting discards the payload, so an outdated QR cannot show on return to the screen.
  const isVisible = useIsScreenVisible();
  const align = secret ? undefined : "center";

  return (
    <View style={styles.section}>
      <View style={[styles.symbol, { height: qrSize, width: qrSize }]}>
        {!secret && <Spinner label={t("gate.updating")} size="large" delayMs={SPINNER_DELAY_MS} />}
        {secret && isVisible && (
          <QrSymbol
            passId={pass.id}
            secret={secret}
            windowIndex={getWindowIndex(nowMs)}
            size={qrSize}
          />
        )}
      </View>
      <View style={styles.caption}>
        {secret && <CountdownRing secondsLeft={getSecondsLeftInWindow(nowMs)} color={ringColor} />}
        <View style={styles.captionText}>
          <AppText variant="bodyStrong" align={align}>
            {secret ? t("gate.show") : t("gate.updating")}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align={align}>
            {secret ? t("gate.renews") : t("gate.updatingHint")}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: "center", paddingTop: 10 },
  symbol: { alignItems: "center", justifyContent: "center" },
  caption: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    maxWidth: "100%",
    paddingHorizontal: 20,
  },
  captionText: { flexShrink: 1 },
});
