import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** True on a short screen or with large text, where decoration gives way to content. */
export function useIsCompactHeight() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
