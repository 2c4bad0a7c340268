import { StatusBar } from "expo-status-bar";
import { useRef } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { useTheme } from "@/providers/ThemeProvider";
import { CONTENT_COLUMN } from "@/theme/layout";

/**
 * A full screen with a fixed header, scrolling content and a footer that stays above the keyboard.
 * A form puts its field last: the content scrolls to its end while the keyboard is open.
 */
export function Page({ header, footer, isAboveTabBar, children }) {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollRef = useRef(null);
  const bottomInset = isKeyboardVisible || isAboveTabBar ? 0 : insets.bottom;

  function revealField() {
    if (isKeyboardVisible) scrollRef.current.scrollToEnd();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {header}
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealField}
        onLayout={revealField}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { marginBottom: bottomInset }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: 14, paddingVertical: 8 },
  footer: { ...CONTENT_COLUMN, gap: 10, paddingBottom: 12, paddingTop: 8 },
});
