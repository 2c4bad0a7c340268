import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { Touchable } from "@/components/common/Touchable";
import { useTextFit } from "@/components/common/useTextFit";
import { BUTTON_HEIGHT } from "@/theme/layout";

const CHEVRON = <Icon name="chevron-right" color="textSecondary" />;

/** A row of Settings. `leading` replaces the icon tile, and `trailing` the chevron. */
export function MenuItem({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  trailing = CHEVRON,
  ...touchableProps
}) {
  const { isVeryNarrow } = useTextFit();

  return (
    <Touchable {...touchableProps} style={styles.row}>
      {!isVeryNarrow && (leading ?? <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" color={tone === "danger" ? "danger" : "textPrimary"}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value && (
          <AppText variant="secondary" color="textSecondary">
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 6,
    minHeight: BUTTON_HEIGHT,
    paddingLeft: 16,
    paddingRight: 14,
    paddingVertical: 9,
  },
  text: {
    alignItems: "center",
    columnGap: 10,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingLeft: 6,
  },
  titles: { maxWidth: "100%" },
});
