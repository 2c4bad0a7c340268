import { StyleSheet } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

import { IconText } from "./IconText";

export function Chip({ label, icon, tone = "neutral" }) {
  const { accent, tint, border } = useTheme().tones[tone];

  return (
    <IconText
      icon={icon}
      text={label}
      variant="captionStrong"
      color={accent}
      style={[styles.chip, { backgroundColor: tint, borderColor: border }]}
    />
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.tile, borderWidth: 1, paddingHorizontal: 10, paddingVertical: 2 },
});
