import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BarText } from "@/components/common/BarText";
import { useTextFit } from "@/components/common/useTextFit";
import { useTheme } from "@/providers/ThemeProvider";
import { CONTENT_COLUMN, TOUCH_TARGET } from "@/theme/layout";

/** The contentContainerStyle of a tab's list. */
export const TAB_LIST_STYLE = { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: 16 };

/** A tab's large title and `notice`, which both stay above its scrolling list. */
export function TabPage({ title, status, actions, notice, children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { isNarrow } = useTextFit();

  return (
    <View style={[styles.page, { backgroundColor: colors.background, paddingTop: top }]}>
      <View style={styles.header}>
        <View>
          <View style={[styles.titleRow, !isNarrow && styles.tallTitleRow]}>
            <View style={styles.titles}>
              <BarText role="heading" variant="display">
                {title}
              </BarText>
              {!isNarrow && status}
            </View>
            {actions}
          </View>
          {isNarrow && status}
        </View>
        {notice}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { ...CONTENT_COLUMN, gap: 8, paddingVertical: 8 },
  titleRow: { alignItems: "center", flexDirection: "row", gap: 10, minHeight: TOUCH_TARGET },
  tallTitleRow: { minHeight: 58 },
  titles: { flex: 1 },
});
