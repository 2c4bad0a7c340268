import { AppText } from "./AppText";

const MAX_FONT_SCALE = 1.35;
const MIN_FONT_SCALE = 0.7;

/** One line in a bar. A bar never scrolls, so its text grows less and shrinks to fit. */
export function BarText(textProps) {
  return (
    <AppText
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      minimumFontScale={MIN_FONT_SCALE}
      numberOfLines={1}
      {...textProps}
    />
  );
}
