import { StyleSheet, View } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

/** One row of a card that a virtualised list draws row by row. */
export function ListCell({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={[styles.cell, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderTopWidth: 0, borderWidth: 1 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, borderTopWidth: 1 },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: 12,
  },
});
