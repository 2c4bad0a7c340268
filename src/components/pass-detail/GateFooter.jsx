import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconText } from "@/components/common/IconText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { CONTENT_COLUMN, RADIUS } from "@/theme/layout";

import { NextPassLink } from "./NextPassLink";

/** Sits at the bottom edge, so that a changing signal never moves the QR under a scanner. */
export function GateFooter({ offlineText, nextPass, passStyle, onNextPass }) {
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(offlineText);

  return (
    <View style={[styles.footer, { backgroundColor: passStyle.overlay, paddingBottom: bottom }]}>
      <View style={styles.rows}>
        {offlineText && (
          <View role="alert">
            <IconText
              icon="wifi-off"
              text={offlineText}
              variant="captionStrong"
              color={passStyle.text}
            />
          </View>
        )}
        {nextPass && <NextPassLink pass={nextPass} passStyle={passStyle} onPress={onNextPass} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...CONTENT_COLUMN,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  rows: { gap: 8, paddingBottom: 8, paddingHorizontal: 4, paddingTop: 12 },
});
