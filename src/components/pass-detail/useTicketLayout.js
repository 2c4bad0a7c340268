import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, MAX_CONTENT_WIDTH } from "@/theme/layout";

const QR_MARGIN = 12;
const MAX_QR_HEIGHT_RATIO = 0.4;
/** The safe height for the top bar, the QR and a full footer with one banner, and with two. */
const MIN_HEIGHTS_FOR_BANNERS = [520, 640];

/** Each banner above the QR takes some of its size, which keeps the holder's photo on screen. */
const QR_REDUCTION_PER_BANNER = 44;
const MIN_QR_SIZE = 224;

function getBannerNames({ type, isSelfieUnverified }) {
  return [type === "orange" && "offHours", isSelfieUnverified && "bringId"].filter(Boolean);
}

/** Keeps the whole QR on screen without scrolling. `qrSize` includes the quiet zone. */
export function useTicketLayout(pass) {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = (height - insets.top - insets.bottom) / fontScale;
  const maxBannersAbove = MIN_HEIGHTS_FOR_BANNERS.filter((limit) => safeHeight >= limit).length;
  const bannerNames = getBannerNames(pass);
  const bannersAbove = bannerNames.slice(0, maxBannersAbove);

  const ticketWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const maxQrSize = Math.floor(Math.min(ticketWidth - 2 * QR_MARGIN, height * MAX_QR_HEIGHT_RATIO));

  return {
    bannersAbove,
    bannersBelow: bannerNames.slice(maxBannersAbove),
    qrSize: Math.max(MIN_QR_SIZE, maxQrSize - bannersAbove.length * QR_REDUCTION_PER_BANNER),
  };
}
