import { useWindowDimensions } from "react-native";

import { GUTTER, MAX_CONTENT_WIDTH } from "@/theme/layout";

const QR_MARGIN = 12;
const MAX_QR_HEIGHT_RATIO = 0.46;
/** The top bar, both banners and the QR need this height at the default text size. */
const MIN_HEIGHT_FOR_BANNERS = 560;

/** Keeps the whole QR on screen without scrolling. `qrSize` includes the quiet zone. */
export function useTicketLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const ticketWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * GUTTER;

  return {
    qrSize: Math.floor(Math.min(ticketWidth - 2 * QR_MARGIN, height * MAX_QR_HEIGHT_RATIO)),
    hasRoomForBanners: height / fontScale >= MIN_HEIGHT_FOR_BANNERS,
  };
}
