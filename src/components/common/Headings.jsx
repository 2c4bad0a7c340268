import { StyleSheet } from "react-native";

import { AppText } from "./AppText";

export function TwoToneTitle({ firstLine, secondLine }) {
  return (
    <AppText role="heading" variant="display">
      {firstLine}
      {"\n"}
      <AppText variant="display" color="brand">
        {secondLine}
      </AppText>
    </AppText>
  );
}

export function ListHeading({ text }) {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.listHeading}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  listHeading: { paddingBottom: 8, paddingHorizontal: 4, paddingTop: 4 },
});
