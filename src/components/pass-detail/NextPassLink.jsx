import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { summarizeChildren } from "@/components/pass/summarizeChildren";
import { RADIUS, TOUCH_TARGET } from "@/theme/layout";

export function NextPassLink({ pass, passStyle, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={styles.link}>
      <View style={styles.text}>
        <AppText variant="caption" color={passStyle.text}>
          {t("gate.alsoAtSchool")}
        </AppText>
        <AppText
          variant="heading"
          color={passStyle.text}
          adjustsFontSizeToFit
          minimumFontScale={0.6}
          numberOfLines={1}
        >
          {summarizeChildren(pass.children, t)}
        </AppText>
      </View>
      <View style={[styles.arrow, { backgroundColor: passStyle.text }]}>
        <Icon name="arrow-right" color={passStyle.gradient[1]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: "center", flexDirection: "row", gap: 12, minHeight: TOUCH_TARGET },
  text: { flex: 1 },
  arrow: {
    alignItems: "center",
    borderRadius: RADIUS.pill,
    height: 40,
    justifyContent: "center",
    width: 40,
  },
});
