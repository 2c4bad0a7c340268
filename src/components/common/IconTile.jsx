import { StyleSheet, View } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

import { Icon } from "./Icon";

const SIZES = {
  small: { side: 44, borderRadius: RADIUS.tile, iconSize: 20 },
  large: { side: 88, borderRadius: RADIUS.sheet, iconSize: 40 },
  round: { side: 88, borderRadius: RADIUS.pill, iconSize: 42 },
};

export function IconTile({ icon, tone = "brand", size = "small" }) {
  const { accent, tint, border } = useTheme().tones[tone];
  const { side, borderRadius, iconSize } = SIZES[size];

  return (
    <View
      style={[
        styles.tile,
        { backgroundColor: tint, borderColor: border, borderRadius, height: side, width: side },
      ]}
    >
      <Icon name={icon} size={iconSize} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", borderWidth: 1, justifyContent: "center" },
});
