import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/providers/ThemeProvider";

import { BottomInset } from "./BottomInset";
import { ScrollWithFooter } from "./ScrollWithFooter";

/** A full screen with a fixed header, scrolling content and a footer above the keyboard. */
export function Page({ header, footer, hasFieldError, isAboveTabBar, children }) {
  const { colors, scheme } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: colors.background, paddingTop: top }]}
    >
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {header}
      <ScrollWithFooter fillsHeight footer={footer} hasFieldError={hasFieldError}>
        {children}
      </ScrollWithFooter>
      {!isAboveTabBar && <BottomInset />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
