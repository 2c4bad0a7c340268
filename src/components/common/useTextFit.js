import { useWindowDimensions } from "react-native";

// Both limits are in points at the default text size.
const MIN_WIDTH_FOR_ROW_ICONS = 260;
const MIN_HEIGHT_FOR_PINNED_FOOTER = 400;

/** What the screen has room for at the user's text size. */
export function useTextFit() {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    hasRoomForRowIcons: width / fontScale >= MIN_WIDTH_FOR_ROW_ICONS,
    canPinFooter: height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER,
  };
}
