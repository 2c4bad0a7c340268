import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { useTextFit } from "./useTextFit";

/** A label beside its value, or above it on a narrow screen. */
export function LabeledValue({ label, value }) {
  const { isNarrow } = useTextFit();

  return (
    <View accessible style={[styles.cell, !isNarrow && styles.row]}>
      <AppText variant={isNarrow ? "secondary" : "body"} color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong" style={!isNarrow && styles.rowValue}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 16, paddingVertical: 9 },
  row: { columnGap: 16, flexDirection: "row", paddingVertical: 13 },
  rowValue: { flex: 1, textAlign: "right" },
});
