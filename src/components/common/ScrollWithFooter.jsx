import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { useTheme } from "@/providers/ThemeProvider";
import { CONTENT_COLUMN } from "@/theme/layout";

import { useTextFit } from "./useTextFit";

/**
 * Scrolling content above pinned buttons. When large text leaves too little room, the buttons
 * scroll too. A form puts its field last: the content stays at its end while the keyboard is open.
 */
export function ScrollWithFooter({ footer, children }) {
  const { colors } = useTheme();
  const { canPinFooter } = useTextFit();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const overflowHeight = Math.max(0, Math.floor(contentHeight - viewportHeight));

  useEffect(() => {
    if (isKeyboardVisible && overflowHeight > 0) scrollRef.current.scrollToEnd();
  }, [isKeyboardVisible, overflowHeight]);

  const borderTopColor = overflowHeight > 0 ? colors.border : "transparent";

  return (
    <>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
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
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: 14, paddingBottom: 8, paddingTop: 6 },
  footer: { gap: 10 },
  pinned: { ...CONTENT_COLUMN, borderTopWidth: 1, paddingBottom: 12, paddingTop: 9 },
});
