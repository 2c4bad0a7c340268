import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Notice";
import { useOfflineText } from "@/components/pass/useOfflineText";
import { FIXED_COLORS } from "@/theme/colors";

function getOverlayPalette(passStyle) {
  return { accent: passStyle.text, tint: passStyle.overlay };
}

export function GateBanners({ pass, passStyle }) {
  const { t } = useTranslation();

  return (
    <>
      {pass.type === "orange" && (
        <Banner
          icon="flag"
          title={t("gate.offHours")}
          palette={{ accent: FIXED_COLORS.white, tint: passStyle.text }}
        />
      )}
      {pass.isSelfieUnverified && (
        <Banner
          icon="user-check"
          title={`${t("gate.bringId")}.`}
          text={t("gate.bringIdReason")}
          palette={getOverlayPalette(passStyle)}
        />
      )}
    </>
  );
}

/** Goes below the ticket, so that a changing signal never moves the QR under a scanner. */
export function GateOfflineBanner({ passStyle, nowMs }) {
  const offlineText = useOfflineText(nowMs);

  if (!offlineText) return null;
  return <Banner icon="wifi-off" text={offlineText} palette={getOverlayPalette(passStyle)} />;
}
