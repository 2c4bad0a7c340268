import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

import { Card } from "./Card";

const PULSE_MS = 900;

/** Placeholder cards for a first load. `hasBand` shapes them like passes. */
export function Skeleton({ cardCount, hasBand }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.surfaceMuted };
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced)
      opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {hasBand && <View style={[styles.band, fill]} />}
          <View style={styles.row}>
            <View style={[styles.avatar, fill]} />
            <View style={styles.lines}>
              <View style={[styles.shortLine, fill]} />
              <View style={[styles.longLine, fill]} />
            </View>
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  band: { height: 44 },
  row: { alignItems: "center", flexDirection: "row", gap: 14, padding: 16, paddingVertical: 22 },
  avatar: { borderRadius: RADIUS.pill, height: 44, width: 44 },
  lines: { flex: 1, gap: 10 },
  shortLine: { borderRadius: RADIUS.pill, height: 16, width: "45%" },
  longLine: { borderRadius: RADIUS.pill, height: 12, width: "75%" },
});
