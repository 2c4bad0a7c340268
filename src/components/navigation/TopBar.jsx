import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { CONTENT_COLUMN, TOUCH_TARGET } from "@/theme/layout";
import { MAX_BAR_FONT_SCALE } from "@/theme/typography";

import { closeScreen } from "./navigation";

export function TopBar({ title, isModal, action, passStyle, onBack = closeScreen }) {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? "x" : "chevron-left"}
        label={isModal ? t("common.close") : t("common.back")}
        passStyle={passStyle}
        onPress={onBack}
      />
      {title && (
        <AppText
          role="heading"
          variant="button"
          color={passStyle?.text}
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
      )}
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
    justifyContent: "space-between",
    paddingVertical: 6,
  },
  action: { width: TOUCH_TARGET },
});
