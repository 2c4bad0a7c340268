import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";

/** Appears after `delayMs`, so that a quick load causes no flicker. */
export function Spinner({ label, size, delayMs = 0 }) {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(delayMs === 0);

  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(true), delayMs);
    return () => clearTimeout(timerId);
  }, [delayMs]);

  if (!isVisible) return null;
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size={size}
      color={colors.brand}
    />
  );
}
