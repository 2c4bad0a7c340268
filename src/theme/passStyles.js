// `overlay` always moves the gradient away from `text`, so text on it only gains contrast.
const LIGHT_TEXT = { text: "#FFFFFF", overlay: "rgba(0, 0, 0, 0.22)", statusBar: "light" };
const DARK_TEXT = { text: "#2A1200", overlay: "rgba(255, 255, 255, 0.34)", statusBar: "dark" };

const PASS_STYLES = {
  blue: { ...LIGHT_TEXT, gradient: ["#0B6BCB", "#084C94"], icon: "repeat" },
  red: { ...LIGHT_TEXT, gradient: ["#D01F3C", "#94122B"], icon: "tag" },
  orange: { ...DARK_TEXT, gradient: ["#FDA43C", "#F97F16"], icon: "moon" },
  indigo: { ...LIGHT_TEXT, gradient: ["#5B3FD9", "#37248F"], icon: "users" },
};
const ENDED_STYLE = { ...LIGHT_TEXT, gradient: ["#6B6B78", "#4A4A55"] };

export function getPassStyle(type, isEnded = false) {
  return isEnded ? { ...PASS_STYLES[type], ...ENDED_STYLE } : PASS_STYLES[type];
}
