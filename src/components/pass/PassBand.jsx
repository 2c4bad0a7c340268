import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconText } from "@/components/common/IconText";
import { PASS_TYPE_KEYS } from "@/features/passes/passText";
import { getPassStyle } from "@/theme/passStyles";

import { PassGradient } from "./PassGradient";

/** The coloured top of a card, which names the pass type. */
export function PassBand({ type, isEnded, hasDescription, chip, style }) {
  const { t } = useTranslation();
  const passStyle = getPassStyle(type, isEnded);
  const textKeys = PASS_TYPE_KEYS[type];

  return (
    <PassGradient passStyle={passStyle} arcStyle={styles.arcs} style={[styles.band, style]}>
      <View style={styles.row}>
        <IconText
          icon={passStyle.icon}
          text={t(textKeys.label)}
          variant="label"
          color={passStyle.text}
        />
        {chip}
      </View>
      {hasDescription && (
        <AppText variant="secondary" color={passStyle.text} style={styles.description}>
          {t(textKeys.description)}
        </AppText>
      )}
    </PassGradient>
  );
}

const styles = StyleSheet.create({
  band: { paddingLeft: 16, paddingRight: 12, paddingVertical: 9 },
  arcs: { right: -90, top: -124 },
  row: {
    alignContent: "center",
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    justifyContent: "space-between",
    minHeight: 26,
  },
  description: { paddingBottom: 4 },
});
