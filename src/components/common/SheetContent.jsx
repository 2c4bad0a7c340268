import { ScrollView, StyleSheet, View } from "react-native";

import { GUTTER } from "@/theme/layout";

import { AppText } from "./AppText";

/** The inside of a Sheet: scrolling content above buttons that always stay visible. */
export function SheetContent({ title, footer, children }) {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {title && (
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        )}
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingBottom: 6, paddingHorizontal: GUTTER },
  footer: { gap: 10, paddingBottom: 14, paddingHorizontal: GUTTER, paddingTop: 10 },
});
