import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { useTheme } from "@/providers/ThemeProvider";
import { GUTTER, RADIUS, TOUCH_TARGET } from "@/theme/layout";

const FILTER_KEYS = {
  all: "wallet.filter.all",
  active: "wallet.filter.active",
  used: "wallet.filter.used",
  revoked: "wallet.filter.revoked",
};

export function WalletFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={t("wallet.filterLabel")} style={styles.row}>
        {Object.entries(FILTER_KEYS).map(([name, labelKey]) => {
          const isSelected = name === filter;
          const backgroundColor = isSelected ? colors.brand : colors.surface;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(name)}
              style={styles.target}
            >
              <View style={[styles.pill, { backgroundColor, borderColor: colors.border }]}>
                <AppText variant="secondaryStrong" color={isSelected ? "onBrand" : "textSecondary"}>
                  {t(labelKey)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -GUTTER },
  row: { flexDirection: "row", gap: 8, paddingHorizontal: GUTTER },
  target: { justifyContent: "center", minHeight: TOUCH_TARGET },
  pill: { borderRadius: RADIUS.pill, borderWidth: 1, paddingHorizontal: 17, paddingVertical: 9 },
});
