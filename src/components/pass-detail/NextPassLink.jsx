import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { formatChildNames } from "@/features/passes/childNames";
import { RADIUS } from "@/theme/layout";

export function NextPassLink({ pass, passStyle, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={[styles.link, { backgroundColor: passStyle.overlay }]}>
      <View style={styles.text}>
        <AppText variant="caption" color={passStyle.text}>
          {t("gate.alsoAtSchool")}
        </AppText>
        <AppText variant="heading" color={passStyle.text}>
          {formatChildNames(pass.children)}
        </AppText>
      </View>
      <Icon name="arrow-right" color={passStyle.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: "center",
    borderRadius: RADIUS.card,
    flexDirection: "row",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
