import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { BUTTON_HEIGHT, RADIUS } from "@/theme/layout";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "brand", foreground: "onBrand" },
  secondary: { background: "surfaceMuted", foreground: "textPrimary" },
  danger: { background: "danger", foreground: "onDanger" },
  disabled: { background: "surfaceMuted", foreground: "textDisabled" },
};

/** With `passStyle`, it is drawn for that pass's gradient instead of as a `variant`. */
export function Button({
  label,
  onPress,
  variant = "primary",
  passStyle,
  icon,
  isBusy,
  isDisabled,
  style,
}) {
  const { colors } = useTheme();
  const colorNames = VARIANTS[isDisabled && !isBusy ? "disabled" : variant];
  const backgroundColor = passStyle?.overlay ?? colors[colorNames.background];
  const foreground = passStyle?.text ?? colors[colorNames.foreground];

  return (
    <Touchable
      aria-busy={Boolean(isBusy)}
      disabled={Boolean(isDisabled || isBusy)}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isBusy && <Icon isInline name={icon} color={foreground} />}
      <AppText variant="button" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: RADIUS.button,
    flexDirection: "row",
    gap: 10,
    justifyContent: "center",
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 10,
  },
});
