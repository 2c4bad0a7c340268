import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function IconText({ icon, text, variant = "caption", color = "textSecondary", style }) {
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon isInline name={icon} size={variant === "label" ? 18 : 15} color={color} />}
      <AppText variant={variant} color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: 6, maxWidth: "100%" },
});
