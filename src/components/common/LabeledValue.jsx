import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

/** A label and its value; the value moves to its own line when both do not fit. */
export function LabeledValue({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: 16,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: 16,
    paddingVertical: 13,
  },
  value: { flexBasis: 150, flexGrow: 1 },
});
