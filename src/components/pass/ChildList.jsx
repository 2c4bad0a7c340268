import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Chip } from "@/components/common/Chip";
import { useTextFit } from "@/components/common/useTextFit";
import { formatChildName, getChildInitial } from "@/features/passes/childNames";
import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

export function ChildAvatar({ text }) {
  const { colors } = useTheme();

  if (useTextFit().isNarrow) return null;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.surfaceMuted }]}>
      <AppText variant="button" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
}

export function ChildList({ pass, style }) {
  return (
    <View style={[styles.list, style]}>
      {pass.children.map((child) => (
        <View key={child.id} accessible style={styles.row}>
          <ChildAvatar text={getChildInitial(child)} />
          <View style={styles.details}>
            <AppText variant="heading">{formatChildName(child)}</AppText>
            {child.classLabel !== "" && <Chip label={child.classLabel} />}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    borderRadius: RADIUS.pill,
    height: 44,
    justifyContent: "center",
    width: 44,
  },
  list: { gap: 8 },
  row: { alignItems: "center", flexDirection: "row", gap: 14 },
  details: {
    alignItems: "center",
    columnGap: 10,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: 2,
  },
});
