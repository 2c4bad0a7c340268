import Feather from "@expo/vector-icons/Feather";

import { useTheme } from "@/providers/ThemeProvider";

const MAX_INLINE_SCALE = 1.5;

/**
 * Always decorative: the text or label beside it carries the meaning. With `isInline`, it grows
 * with the user's text size.
 */
export function Icon({ name, size = 20, color = "textPrimary", isInline = false }) {
  const { colors } = useTheme();

  return (
    <Feather
      aria-hidden
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_INLINE_SCALE}
      name={name}
      size={size}
      color={colors[color] ?? color}
    />
  );
}
