import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { useTextFit } from "./useTextFit";

export function TwoToneTitle({ firstLine, secondLine }) {
  const variant = useTextFit().isShort ? "title" : "display";

  return (
    <AppText role="heading" variant={variant}>
      {firstLine}
      {"\n"}
      <AppText variant={variant} color="brand">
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
