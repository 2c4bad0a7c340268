import { useWindowDimensions } from "react-native";

// Each limit is in points at the default text size.
const MIN_REGULAR_WIDTH = 330;
const MIN_NARROW_WIDTH = 260;
const MIN_REGULAR_HEIGHT = 660;
const MIN_HEIGHT_FOR_PINNED_FOOTER = 400;

/** What the screen has room for at the user's text size. Decoration gives way to content. */
export function useTextFit() {
  const { width, height, fontScale } = useWindowDimensions();

  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isVeryNarrow: width / fontScale < MIN_NARROW_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    canPinFooter: height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER,
  };
}
