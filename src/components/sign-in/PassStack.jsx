import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { PassGradient } from "@/components/pass/PassGradient";
import { PASS_TYPE_KEYS } from "@/features/passes/passText";
import { FIXED_COLORS } from "@/theme/colors";
import { FLOATING_SHADOW, RADIUS } from "@/theme/layout";
import { getPassStyle } from "@/theme/passStyles";

const CARDS = [
  { type: "indigo", rotate: "-6deg" },
  { type: "orange", rotate: "-4deg" },
  { type: "red", rotate: "-2deg" },
  { type: "blue", rotate: "0deg" },
];
const CARD_OFFSET = 38;
const CARD_HEIGHT = 136;
const STACK_HEIGHT = CARD_HEIGHT + CARD_OFFSET * (CARDS.length - 1);
const STACK_MARGIN = 24;
const MIN_SCALE = 0.5;

function StackedCard({ type, rotate, index }) {
  const { t } = useTranslation();
  const passStyle = getPassStyle(type);

  return (
    <View style={[styles.card, { top: index * CARD_OFFSET, transform: [{ rotate }] }]}>
      <PassGradient passStyle={passStyle} arcStyle={styles.arcs} style={styles.face}>
        <View style={styles.row}>
          <Icon name={passStyle.icon} size={16} color={passStyle.text} />
          <AppText variant="label" color={passStyle.text} allowFontScaling={false}>
            {t(PASS_TYPE_KEYS[type].label)}
          </AppText>
        </View>
        <View style={styles.row}>
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
          <View style={styles.codeTile}>
            <Icon name="grid" size={30} color={passStyle.gradient[1]} />
          </View>
        </View>
      </PassGradient>
    </View>
  );
}

/** The welcome illustration. It scales to the space that the form leaves, or hides. */
export function PassStack() {
  const [availableHeight, setAvailableHeight] = useState(0);
  const scale = Math.min(1.1, availableHeight / (STACK_HEIGHT + STACK_MARGIN));

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      style={styles.area}
    >
      {scale >= MIN_SCALE && (
        <View style={[styles.stack, { transform: [{ scale }] }]}>
          {CARDS.map((card, index) => (
            <StackedCard key={card.type} {...card} index={index} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: "center", flexGrow: 1, justifyContent: "center" },
  stack: { height: STACK_HEIGHT, position: "absolute", width: 260 },
  card: {
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
    position: "absolute",
    width: "100%",
  },
  face: {
    borderRadius: RADIUS.card,
    height: CARD_HEIGHT,
    justifyContent: "space-between",
    paddingBottom: 20,
    paddingHorizontal: 16,
    paddingTop: 11,
  },
  arcs: { right: -70, top: -160 },
  row: { alignItems: "center", flexDirection: "row", gap: 8 },
  lines: { flex: 1, gap: 10 },
  line: { backgroundColor: FIXED_COLORS.white, borderRadius: RADIUS.pill, height: 10, width: 96 },
  shortLine: { opacity: 0.5, width: 64 },
  codeTile: { backgroundColor: FIXED_COLORS.white, borderRadius: RADIUS.tile, padding: 12 },
});
