import { StyleSheet, View } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { BUTTON_HEIGHT, GUTTER } from "@/theme/layout";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function OptionRow({ leading, label, detail, isSelected, onPress }) {
  const { tones } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: tones.brand.tint }]}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant={isSelected ? "bodyStrong" : "body"}>{label}</AppText>
        {detail && <AppText color="textSecondary">{detail}</AppText>}
      </View>
      {isSelected && <Icon name="check" color="brand" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 14,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  text: { columnGap: 10, flex: 1, flexDirection: "row", flexWrap: "wrap" },
});
