import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

export function Divider() {
  const { colors } = useTheme();

  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** A bordered surface with a divider between each two children. */
export function Card({ color = "surface", children }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors[color], borderColor: colors.border }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: "hidden" },
  divider: { height: 1 },
});
