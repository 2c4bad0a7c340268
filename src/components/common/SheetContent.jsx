import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { ScrollWithFooter } from "./ScrollWithFooter";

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

/** The inside of a Sheet. */
export function SheetContent({ title, footer, onClose, children }) {
  return (
    <ScrollWithFooter footer={footer}>
      {title && <SheetHeader title={title} onClose={onClose} />}
      {children}
    </ScrollWithFooter>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: 12, justifyContent: "space-between" },
});
