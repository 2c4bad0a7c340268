import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomInset } from "@/components/common/BottomInset";
import { useTextFit } from "@/components/common/useTextFit";
import { PassGradient } from "@/components/pass/PassGradient";
import { CONTENT_COLUMN } from "@/theme/layout";

/** A full screen in a pass's colour. `footer` covers the bottom inset itself. */
export function GatePage({ passStyle, header, footer, children }) {
  const { top } = useSafeAreaInsets();
  const { canPinFooter } = useTextFit();

  return (
    <PassGradient
      passStyle={passStyle}
      arcStyle={styles.arcs}
      style={[styles.page, { paddingTop: top }]}
    >
      <StatusBar style={passStyle.statusBar} />
      {header}
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={styles.content}>{children}</View>
        {!canPinFooter && footer}
        {!footer && <BottomInset />}
      </ScrollView>
      {canPinFooter && footer}
    </PassGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  arcs: { right: -92, top: -140 },
  scrollContent: { flexGrow: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: 12, paddingBottom: 16, paddingTop: 6 },
});
