import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { FIXED_COLORS } from "@/theme/colors";
import { RADIUS } from "@/theme/layout";

/** A pass's colour. `arcStyle` positions its two concentric arcs; without it there are none. */
export function PassGradient({ passStyle, arcStyle, style, children }) {
  return (
    <LinearGradient
      colors={passStyle.gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.gradient, style]}
    >
      {arcStyle && (
        <View style={[StyleSheet.absoluteFill, styles.gradient]}>
          <View style={[styles.arc, styles.outerArc, arcStyle]}>
            <View style={[styles.arc, styles.innerArc]} />
          </View>
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: "hidden" },
  arc: { borderColor: FIXED_COLORS.passArc, borderRadius: RADIUS.pill },
  outerArc: { borderWidth: 14, height: 300, padding: 20, position: "absolute", width: 300 },
  innerArc: { borderWidth: 22, flex: 1 },
});
