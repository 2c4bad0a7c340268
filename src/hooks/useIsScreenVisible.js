import { useIsFocused } from "expo-router";

import { useIsForeground } from "./useAppState";

export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
