import { processColor } from "react-native";

import { PASS_TYPES } from "@/features/passes/passCache";

import { FIXED_COLORS, THEMES } from "./colors";
import { getPassStyle } from "./passStyles";

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const SURFACE_NAMES = ["background", "surface", "surfaceRaised", "surfaceMuted"];
const TEXT_COLOR_NAMES = [
  "textPrimary",
  "textSecondary",
  "textDisabled",
  "brand",
  "success",
  "warning",
  "danger",
];

/** `layers` are colours from the opaque bottom one to the top one. */
function computeLuminance(layers) {
  const channels = layers.map(processColor).reduce(
    (below, argb) => {
      const alpha = (argb >>> 24) / 255;
      const readChannel = (shift) => ((argb >>> shift) & 0xff) / 255;
      return [16, 8, 0].map(
        (shift, index) => readChannel(shift) * alpha + below[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, ...backgroundLayers) {
  const luminances = [computeLuminance([foreground]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  [["#000000", "#FFFFFF"], 21],
  [["#767676", "#FFFFFF"], 4.54],
  [["#FFFFFF", "#FFFFFF", "rgba(0, 0, 0, 0.6)"], 5.74],
])("the contrast of %j is %d", (colors, expectedContrast) => {
  expect(computeContrast(...colors)).toBeCloseTo(expectedContrast);
});

describe.each(Object.values(THEMES))("the $scheme theme", ({ colors, tones }) => {
  test.each([
    ...TEXT_COLOR_NAMES.flatMap((text) => SURFACE_NAMES.map((surface) => [text, surface])),
    ["onBrand", "brand"],
    ["onDanger", "danger"],
  ])("%s text is legible on %s", (text, surface) => {
    expect(computeContrast(colors[text], colors[surface])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tones))("%s text is legible on its tint", (_name, { accent, tint }) => {
    expect(computeContrast(accent, tint)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  test.each(["background", "surface"])("an input's border is visible on %s", (surface) => {
    const contrast = computeContrast(colors.inputBorder, colors[surface]);

    expect(contrast).toBeGreaterThan(MIN_CONTROL_CONTRAST);
  });
});

describe.each([
  ...PASS_TYPES.map((type) => [type, getPassStyle(type)]),
  ["ended", getPassStyle("orange", true)],
])("the %s pass", (_name, { text, gradient, overlay }) => {
  const backgrounds = gradient.flatMap((color) => [
    { layers: [color] },
    { layers: [color, FIXED_COLORS.passArc] },
    { layers: [color, overlay] },
  ]);

  test.each(backgrounds)("its text is legible on $layers", ({ layers }) => {
    expect(computeContrast(text, ...layers)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});
