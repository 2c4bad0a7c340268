import { Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** The base of every control: it has a role and shows that it is pressed. */
export function Touchable({ role = "button", style, ...pressableProps }) {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
});
