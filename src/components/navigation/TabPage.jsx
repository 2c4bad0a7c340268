import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/common/AppText";
import { useTheme } from "@/providers/ThemeProvider";
import { CONTENT_COLUMN } from "@/theme/layout";

/** The contentContainerStyle of a tab's list. */
export const TAB_LIST_STYLE = { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: 16 };

/** A tab's large title above its own list. */
export function TabPage({ title, status, actions, children }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.page, { backgroundColor: colors.background, paddingTop: top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="display" adjustsFontSizeToFit numberOfLines={1}>
            {title}
          </AppText>
          {status}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    alignItems: "center",
    flexDirection: "row",
    gap: 10,
    minHeight: 74,
    paddingVertical: 8,
  },
  titles: { flex: 1 },
});
