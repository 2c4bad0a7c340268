import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { GUTTER } from "@/theme/layout";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** Pass `onClose` when no other button closes the sheet. */
export function SheetHeader({ title, onClose }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {onClose && <IconButton icon="x" label={t("common.close")} onPress={onClose} />}
    </View>
  );
}

/** The inside of a Sheet: scrolling content above buttons that always stay visible. */
export function SheetContent({ title, footer, onClose, children }) {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {title && <SheetHeader title={title} onClose={onClose} />}
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: 12, justifyContent: "space-between" },
  content: { gap: 14, paddingBottom: 6, paddingHorizontal: GUTTER },
  footer: { gap: 10, paddingBottom: 14, paddingHorizontal: GUTTER, paddingTop: 10 },
});
