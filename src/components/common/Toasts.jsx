import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { useTheme } from "@/providers/ThemeProvider";
import { FLOATING_SHADOW, GUTTER, RADIUS } from "@/theme/layout";

import { IconText } from "./IconText";

const TAB_BAR_CLEARANCE = 84;

export function showToast(text, icon = "check-circle") {
  Toast.show({ type: "message", text1: text, props: { icon } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast() {
  Toast.hide();
}

function ToastMessage({ text, icon }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.toast, { backgroundColor: colors.textPrimary }]}>
      <IconText icon={icon} text={text} variant="label" color="background" />
    </View>
  );
}

const TOAST_CONFIG = {
  message: ({ isVisible, text1, props }) =>
    isVisible && <ToastMessage text={text1} icon={props.icon} />,
};

export function Toasts() {
  const { bottom } = useSafeAreaInsets();

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    borderRadius: RADIUS.button,
    boxShadow: FLOATING_SHADOW,
    marginHorizontal: GUTTER,
    paddingHorizontal: 18,
    paddingVertical: 14,
  },
});
