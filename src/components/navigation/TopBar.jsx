import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarText } from "@/components/common/BarText";
import { IconButton } from "@/components/common/IconButton";
import { CONTENT_COLUMN, TOUCH_TARGET } from "@/theme/layout";

import { closeScreen } from "./navigation";

export function TopBar({ title, subtitle, isModal, action, passStyle, onBack = closeScreen }) {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? "x" : "chevron-left"}
        label={isModal ? t("common.close") : t("common.back")}
        passStyle={passStyle}
        onPress={onBack}
      />
      <View style={styles.titles}>
        {title && (
          <BarText role="heading" variant="button" color={passStyle?.text} align="center">
            {title}
          </BarText>
        )}
        {subtitle && (
          <BarText variant="caption" color={passStyle?.text} align="center">
            {subtitle}
          </BarText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    alignItems: "center",
    flexDirection: "row",
    gap: 8,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
  action: { width: TOUCH_TARGET },
});
