import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { useTheme } from "@/providers/ThemeProvider";
import { CONTENT_COLUMN } from "@/theme/layout";

import { useTextFit } from "./useTextFit";

/**
 * Scrolling content above pinned buttons. When large text leaves too little room, the buttons
 * scroll too. A form puts its field last: the content stays at its end while the keyboard is open
 * or `hasFieldError`. Without `fillsHeight`, it is only as tall as its content.
 */
export function ScrollWithFooter({ footer, fillsHeight, hasFieldError, children }) {
  const { colors } = useTheme();
  const { canPinFooter } = useTextFit();
  const staysAtEnd = useIsKeyboardVisible() || hasFieldError;
  const scrollRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const overflowHeight = Math.max(0, Math.floor(contentHeight - viewportHeight));

  useEffect(() => {
    if (staysAtEnd && overflowHeight > 0) scrollRef.current.scrollToEnd();
  }, [overflowHeight, staysAtEnd]);

  // Yoga, unlike CSS, stretches a content-sized parent to its limit around a growing child.
  const growStyle = { flexGrow: fillsHeight ? 1 : 0 };
  const borderTopColor = overflowHeight > 0 ? colors.border : "transparent";

  return (
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, growStyle]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        style={growStyle}
      >
        {children}
        {footer && !canPinFooter && <View style={styles.footer}>{footer}</View>}
      </ScrollView>
      {footer && canPinFooter && (
        <View style={[styles.footer, styles.pinned, { borderTopColor }]}>{footer}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: 14, paddingBottom: 8, paddingTop: 6 },
  footer: { gap: 10 },
  pinned: { ...CONTENT_COLUMN, borderTopWidth: 1, paddingBottom: 12, paddingTop: 9 },
});
