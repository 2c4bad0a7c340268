import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";

import { AppText } from "@/components/common/AppText";
import { Divider } from "@/components/common/Card";
import { IconText } from "@/components/common/IconText";
import { SelfieThumbnail } from "@/components/common/SelfieThumbnail";
import { ChildList } from "@/components/pass/ChildList";
import { ThemeProvider } from "@/providers/ThemeProvider";
import { THEMES } from "@/theme/colors";
import { FLOATING_SHADOW, RADIUS } from "@/theme/layout";

// iOS cannot dash a single border of a view.
function DashedLine() {
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line
        x2="100%"
        y1={1}
        y2={1}
        stroke={THEMES.light.tones.neutral.border}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}

function PassHolder({ name }) {
  const { t } = useTranslation();

  return (
    <View style={styles.holder}>
      <SelfieThumbnail />
      <View accessible style={styles.holderText}>
        <AppText variant="caption" color="textSecondary">
          {t("gate.holder")}
        </AppText>
        <AppText variant="heading">{name}</AppText>
      </View>
    </View>
  );
}

/** White in both themes, because scanners need a dark QR on a light ground. */
export function Ticket({ pass, hasHolder, children }) {
  return (
    <ThemeProvider scheme="light">
      <View style={styles.ticket}>
        {children}
        <View style={styles.details}>
          <DashedLine />
          <IconText icon="map-pin" text={pass.school.name} />
          <ChildList pass={pass} />
          {hasHolder && <Divider />}
          {hasHolder && <PassHolder name={pass.delegateName} />}
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  ticket: {
    backgroundColor: THEMES.light.colors.surface,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  details: { gap: 11, paddingBottom: 16, paddingHorizontal: 20, paddingTop: 14 },
  holder: { alignItems: "center", flexDirection: "row", gap: 12 },
  holderText: { flex: 1 },
});
