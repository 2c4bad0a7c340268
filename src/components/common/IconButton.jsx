import { StyleSheet } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS, TOUCH_TARGET } from "@/theme/layout";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** With `passStyle`, it is drawn for that pass's gradient. */
export function IconButton({ icon, label, onPress, passStyle }) {
  const { colors } = useTheme();
  const colorStyle = passStyle
    ? { backgroundColor: passStyle.overlay }
    : { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, colorStyle]}>
      <Icon name={icon} size={22} color={passStyle?.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: RADIUS.tile,
    height: TOUCH_TARGET,
    justifyContent: "center",
    width: TOUCH_TARGET,
  },
});
