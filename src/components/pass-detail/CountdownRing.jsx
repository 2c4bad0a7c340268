import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ProgressCircle from "react-native-progress/Circle";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Circle, Svg } from "react-native-svg";

import { AppText } from "@/components/common/AppText";
import { QR_WINDOW_SECONDS } from "@/features/passes/qrPayload";
import { SECOND_MS } from "@/lib/time/durations";
import { useTheme } from "@/providers/ThemeProvider";

const SIZE = 46;
const THICKNESS = 5;
const CENTER = SIZE / 2;
const ARC_RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function CountdownRing({ secondsLeft, color }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const animatedSecondsLeft = useSharedValue(secondsLeft);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedSecondsLeft.get() / QR_WINDOW_SECONDS),
  }));

  useEffect(() => {
    animatedSecondsLeft.set(secondsLeft);
    animatedSecondsLeft.set(
      withTiming(secondsLeft - 1, { duration: SECOND_MS, easing: Easing.linear }),
    );
  }, [animatedSecondsLeft, secondsLeft]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t("gate.countdown", { count: secondsLeft })}
      style={styles.ring}
    >
      <ProgressCircle
        animated={false}
        borderWidth={0}
        color={colors.surfaceMuted}
        progress={1}
        size={SIZE}
        style={StyleSheet.absoluteFill}
        thickness={THICKNESS}
      />
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <AnimatedCircle
            animatedProps={arcProps}
            cx={CENTER}
            cy={CENTER}
            r={ARC_RADIUS}
            fill="none"
            stroke={color}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            strokeWidth={THICKNESS}
          />
        </Svg>
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.4}>
        {secondsLeft}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", height: SIZE, justifyContent: "center", width: SIZE },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
