import { Text } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { MAX_FONT_SCALE, MAX_FONT_SCALES_BY_VARIANT, TEXT_STYLES } from "@/theme/typography";

/** `color` is the name of a theme colour, or a colour value. */
export function AppText({ variant = "body", color = "textPrimary", align, style, ...textProps }) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] ?? color, flexShrink: 1, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
