import { router } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/common/IconButton";
import { TopBar } from "@/components/navigation/TopBar";
import { PassGradient } from "@/components/pass/PassGradient";
import { useNowMs } from "@/features/clock/hooks/useNowMs";
import { getPassDisplayState, isEndedState } from "@/features/passes/displayState";
import { useGateDisplay } from "@/features/passes/hooks/useGateDisplay";
import { useNextPass } from "@/features/passes/hooks/useNextPass";
import { usePassSecret } from "@/features/passes/hooks/usePassSecret";
import { PASS_TYPE_KEYS } from "@/features/passes/passText";
import { SECOND_MS } from "@/lib/time/durations";
import { CONTENT_COLUMN } from "@/theme/layout";
import { getPassStyle } from "@/theme/passStyles";

import { GateBanners, GateOfflineBanner } from "./GateBanners";
import { NextPassLink } from "./NextPassLink";
import { PassSheet } from "./PassSheet";
import { RotatingQr } from "./RotatingQr";
import { SchoolButtons } from "./SchoolButtons";
import { Ticket } from "./Ticket";
import { UnavailableNotice } from "./UnavailableNotice";
import { useTicketLayout } from "./useTicketLayout";

export function PassView({ pass }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasRoomForBanners } = useTicketLayout();
  const nowMs = useNowMs(SECOND_MS);
  const { secret, error: secretError, attemptLoad } = usePassSecret(pass);
  const nextPass = useNextPass(pass, nowMs);
  const [isInfoOpen, setIsInfoOpen] = useState(false);

  const displayState = getPassDisplayState(pass, nowMs, secret);
  const isUsable = displayState === "usable";
  // The QR's layout stays while its secret loads, so that nothing moves when it appears.
  const hasQrLayout = isUsable || (displayState === "secretMissing" && secretError === null);
  const passStyle = getPassStyle(pass.type, isEndedState(displayState));
  useGateDisplay(isUsable);

  const openNextPass = () => router.setParams({ passId: nextPass.id });
  const banners = hasQrLayout && <GateBanners pass={pass} passStyle={passStyle} />;
  const infoButton = (
    <IconButton
      icon="info"
      label={t("gate.infoTitle")}
      passStyle={passStyle}
      onPress={() => setIsInfoOpen(true)}
    />
  );

  return (
    <PassGradient
      passStyle={passStyle}
      arcStyle={styles.arcs}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      <StatusBar style={passStyle.statusBar} />
      <TopBar
        title={t(PASS_TYPE_KEYS[pass.type].label)}
        passStyle={passStyle}
        action={infoButton}
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
        {hasRoomForBanners && banners}
        <Ticket pass={pass} hasHolder={hasQrLayout}>
          {hasQrLayout ? (
            <RotatingQr
              pass={pass}
              secret={isUsable ? secret.secret : null}
              nowMs={nowMs}
              ringColor={passStyle.gradient[1]}
            />
          ) : (
            <UnavailableNotice
              pass={pass}
              displayState={displayState}
              nowMs={nowMs}
              onRetry={attemptLoad}
            />
          )}
        </Ticket>
        {!hasRoomForBanners && banners}
        <GateOfflineBanner passStyle={passStyle} nowMs={nowMs} />
        {nextPass && <NextPassLink pass={nextPass} passStyle={passStyle} onPress={openNextPass} />}
        {hasQrLayout && <SchoolButtons school={pass.school} passStyle={passStyle} />}
      </ScrollView>
      <PassSheet
        pass={pass}
        nextPass={nextPass}
        nowMs={nowMs}
        isInfoOpen={isInfoOpen}
        onCloseInfo={() => setIsInfoOpen(false)}
        onNextPass={openNextPass}
      />
    </PassGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  arcs: { right: -92, top: -140 },
  content: { ...CONTENT_COLUMN, gap: 12, paddingTop: 6 },
});
