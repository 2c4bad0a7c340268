const TINT_RATIO = 0.1;
const TINT_BORDER_RATIO = 0.24;

function mixColors(foreground, background, ratio) {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color) => parseInt(color.slice(offset, offset + 2), 16);
    const value = readChannel(foreground) * ratio + readChannel(background) * (1 - ratio);
    return Math.round(value).toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

/** Tints are opaque, mixed with the surface, so their text keeps its contrast on any background. */
function createTheme(scheme, colors) {
  const createTone = (accent) => ({
    accent,
    tint: mixColors(accent, colors.surface, TINT_RATIO),
    border: mixColors(accent, colors.surface, TINT_BORDER_RATIO),
  });
  const tones = {
    brand: createTone(colors.brand),
    success: createTone(colors.success),
    warning: createTone(colors.warning),
    danger: createTone(colors.danger),
    neutral: createTone(colors.textSecondary),
  };
  return { scheme, colors, tones };
}

export const THEMES = {
  light: createTheme("light", {
    background: "#F3F3F8",
    surface: "#FFFFFF",
    surfaceRaised: "#F8F8FC",
    surfaceMuted: "#E9E9F1",
    border: "rgba(0, 0, 0, 0.08)",
    inputBorder: "#84848F",
    textPrimary: "#0C0C14",
    textSecondary: "#565664",
    textDisabled: "#686875",
    brand: "#0F766E",
    onBrand: "#FFFFFF",
    success: "#166534",
    warning: "#92400E",
    danger: "#B91C1C",
    onDanger: "#FFFFFF",
    scrim: "rgba(0, 0, 0, 0.55)",
  }),
  dark: createTheme("dark", {
    background: "#09090E",
    surface: "#13131B",
    surfaceRaised: "#191921",
    surfaceMuted: "#202029",
    border: "rgba(255, 255, 255, 0.09)",
    inputBorder: "#70707D",
    textPrimary: "#F2F2F7",
    textSecondary: "#A6A6B3",
    textDisabled: "#888895",
    brand: "#2DD4BF",
    onBrand: "#04211E",
    success: "#4ADE80",
    warning: "#FBBF24",
    danger: "#F87171",
    onDanger: "#2A0606",
    scrim: "rgba(0, 0, 0, 0.7)",
  }),
};

/** The same in both themes. */
export const FIXED_COLORS = {
  white: "#FFFFFF",
  black: "#000000",
  passArc: "rgba(255, 255, 255, 0.07)",
};
