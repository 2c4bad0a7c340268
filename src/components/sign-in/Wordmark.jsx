import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { useTheme } from "@/providers/ThemeProvider";

export function Wordmark() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <View style={[styles.logo, { backgroundColor: colors.brand }]}>
        <Icon name="home" color="onBrand" />
      </View>
      <AppText variant="title">{t("common.appName")}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: 10 },
  logo: { alignItems: "center", borderRadius: 11, height: 36, justifyContent: "center", width: 36 },
});
