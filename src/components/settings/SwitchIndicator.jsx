import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useTheme } from "@/providers/ThemeProvider";
import { FIXED_COLORS } from "@/theme/colors";
import { MOTION, RADIUS } from "@/theme/layout";

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const THUMB_TIMING = { duration: MOTION.switchMs };

/** Only draws a switch: the row around it is the control. */
export function SwitchIndicator({ isOn, isDisabled }) {
  const { colors } = useTheme();
  const trackColor = isOn ? colors.brand : colors.inputBorder;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: trackColor }, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: RADIUS.pill,
    padding: TRACK_PADDING,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
  },
  thumb: {
    backgroundColor: FIXED_COLORS.white,
    borderRadius: RADIUS.pill,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
  disabled: { opacity: 0.35 },
});
