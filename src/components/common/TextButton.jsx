import { StyleSheet } from "react-native";

import { TOUCH_TARGET } from "@/theme/layout";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function TextButton({ label, icon, onPress, isDisabled }) {
  const color = isDisabled ? "textSecondary" : "brand";

  return (
    <Touchable disabled={Boolean(isDisabled)} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon isInline name={icon} size={16} color={color} />}
      <AppText variant={isDisabled ? "secondary" : "bodyStrong"} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    alignSelf: "flex-start",
    flexDirection: "row",
    gap: 8,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
});
