import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/providers/ThemeProvider";
import { GUTTER, MAX_CONTENT_WIDTH, MOTION, RADIUS, TOUCH_TARGET } from "@/theme/layout";

import { BottomInset } from "./BottomInset";

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: MOTION.sheetMs, easing: Easing.out(Easing.cubic) };

function SheetPanel({ isOpen, onClose, children }) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const offsetY = useSharedValue(height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(isOpen ? 0 : height, SLIDE_TIMING));
  }, [height, isOpen, offsetY]);

  const dragStartY = useSharedValue(0);
  const getDragDistance = (event) => Math.max(0, event.nativeEvent.pageY - dragStartY.get());

  function endDrag(event) {
    offsetY.set(withTiming(0, SLIDE_TIMING));
    if (getDragDistance(event) > DISMISS_DISTANCE) onClose();
  }

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { backgroundColor: colors.surface }, slideStyle]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => dragStartY.set(event.nativeEvent.pageY)}
        onResponderMove={(event) => offsetY.set(getDragDistance(event))}
        onResponderRelease={endDrag}
        onResponderTerminate={endDrag}
        style={styles.handleArea}
      >
        <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
      </View>
      {children}
      <BottomInset />
    </Animated.View>
  );
}

/**
 * A bottom sheet that is open while it has children. Use one per screen and switch its children,
 * because iOS presents one modal at a time.
 */
export function Sheet({ onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  // A Modal stays above every screen, including one that a link opens.
  const isOpen = useIsFocused() && Boolean(children);
  // The last children stay rendered during the closing animation.
  const [lastChildren, setLastChildren] = useState(children);
  if (isOpen && children !== lastChildren) setLastChildren(children);

  return (
    <Modal
      animationType="fade"
      aria-label={t("common.dialog")}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible={isOpen}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          role="button"
          aria-label={t("common.dismiss")}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: Math.max(TOUCH_TARGET, top + GUTTER) }]}
        />
        <SheetPanel isOpen={isOpen} onClose={onClose}>
          {lastChildren}
        </SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: {
    alignSelf: "center",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    width: "100%",
  },
  handleArea: { alignItems: "center", paddingBottom: 14, paddingTop: 10 },
  handle: { borderRadius: RADIUS.pill, height: 4, opacity: 0.6, width: 36 },
});
