import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `text` whenever it changes on the focused screen. */
export function useAnnouncement(text) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (text && isFocused) AccessibilityInfo.announceForAccessibility(text);
  }, [isFocused, text]);
}
