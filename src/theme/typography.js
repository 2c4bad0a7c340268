export const MAX_FONT_SCALE = 2;
/** As in both systems' own type scales, large styles grow less, so that a word fits on a line. */
export const MAX_FONT_SCALES_BY_VARIANT = { display: 1.4, title: 1.65, heading: 1.85 };

export const TEXT_STYLES = {
  display: { fontFamily: "Sora_700Bold", fontSize: 30, lineHeight: 37, letterSpacing: -0.6 },
  title: { fontFamily: "Sora_700Bold", fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  heading: { fontFamily: "Sora_600SemiBold", fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: "Sora_600SemiBold", fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: "Sora_600SemiBold", fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: "DMSans_400Regular", fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: "DMSans_700Bold", fontSize: 17, lineHeight: 23 },
  secondary: { fontFamily: "DMSans_400Regular", fontSize: 15, lineHeight: 21 },
  secondaryStrong: { fontFamily: "DMSans_700Bold", fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: "DMSans_400Regular", fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: "DMSans_700Bold", fontSize: 14, lineHeight: 19 },
  // A line height misaligns the text of an iOS TextInput.
  input: { fontFamily: "DMSans_400Regular", fontSize: 19 },
};
