import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Notice";
import { BringIdBanner } from "@/components/pass/BringIdBanner";
import { FIXED_COLORS } from "@/theme/colors";

import { RotatingQr } from "./RotatingQr";
import { Ticket } from "./Ticket";
import { useTicketLayout } from "./useTicketLayout";

function GateBanner({ name, passStyle }) {
  const { t } = useTranslation();

  if (name === "bringId") {
    return <BringIdBanner palette={{ accent: passStyle.text, tint: passStyle.overlay }} />;
  }
  return (
    <Banner
      icon="flag"
      title={t("gate.offHours")}
      palette={{ accent: FIXED_COLORS.white, tint: passStyle.text }}
    />
  );
}

/** The ticket of a usable pass, with its banners. `secret` is null while it loads. */
export function QrTicket({ pass, passStyle, secret, nowMs }) {
  const { bannersAbove, bannersBelow, qrSize } = useTicketLayout(pass);
  const renderBanner = (name) => <GateBanner key={name} name={name} passStyle={passStyle} />;

  return (
    <>
      {bannersAbove.map(renderBanner)}
      <Ticket pass={pass} hasHolder>
        <RotatingQr
          pass={pass}
          secret={secret}
          nowMs={nowMs}
          qrSize={qrSize}
          ringColor={passStyle.gradient[1]}
        />
      </Ticket>
      {bannersBelow.map(renderBanner)}
    </>
  );
}
