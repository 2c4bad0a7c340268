export const GUTTER = 20;
export const MAX_CONTENT_WIDTH = 520;
export const BUTTON_HEIGHT = 56;
export const TOUCH_TARGET = 48;

export const RADIUS = { tile: 14, button: 16, card: 20, sheet: 28, pill: 999 };

export const FLOATING_SHADOW = "0 14px 32px rgba(0, 0, 0, 0.22)";

export const MOTION = { fadeMs: 350, staggerMs: 40, sheetMs: 280, switchMs: 160 };

/** Centres a column of content and keeps it readable on a wide screen. */
export const CONTENT_COLUMN = {
  alignSelf: "center",
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: GUTTER,
  width: "100%",
};
