import { StyleSheet, View } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

import { Icon } from "./Icon";

const SIZES = {
  small: { side: 44, borderRadius: RADIUS.tile, iconSize: 20 },
  medium: { side: 60, borderRadius: RADIUS.card, iconSize: 28 },
  large: { side: 88, borderRadius: RADIUS.sheet, iconSize: 40 },
};

export function IconTile({ icon, tone = "brand", size = "small", isRound }) {
  const { accent, tint, border } = useTheme().tones[tone];
  const { side, borderRadius, iconSize } = SIZES[size];

  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: tint, borderColor: border, borderRadius, height: side, width: side },
        isRound && styles.round,
      ]}
    >
      <Icon name={icon} size={iconSize} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", borderWidth: 1, justifyContent: "center" },
  round: { borderRadius: RADIUS.pill },
});
