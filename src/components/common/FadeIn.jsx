import Animated, { FadeIn as FadeInAnimation } from "react-native-reanimated";

import { MOTION } from "@/theme/layout";

/** `index` staggers sibling sections. Reanimated skips the animation under reduced motion. */
export function FadeIn({ index = 0, style, children }) {
  const animation = FadeInAnimation.duration(MOTION.fadeMs).delay(index * MOTION.staggerMs);

  return (
    <Animated.View entering={animation} style={style}>
      {children}
    </Animated.View>
  );
}
