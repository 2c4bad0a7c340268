import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Ellipse, Path, Svg } from "react-native-svg";

import { AppText } from "@/components/common/AppText";
import { Chip } from "@/components/common/Chip";
import { useTextFit } from "@/components/common/useTextFit";
import { useTheme } from "@/providers/ThemeProvider";

const WIDTH = 300;
const HEIGHT = 400;
// A rectangle with an elliptical hole. Android's camera surface cannot be clipped, only covered.
const MASK_PATH = "M-2 -2H302V402H-2Z M12 200a138 188 0 1 0 276 0a138 188 0 1 0 -276 0Z";

/** A title above an oval window onto `children`, as large as the screen allows. */
export function OvalGuide({ title, body, hasTips, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useTextFit();
  const [scale, setScale] = useState(1);

  function fitOval({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / WIDTH, layout.height / HEIGHT, 1.05));
  }

  return (
    <View style={styles.guide}>
      <AppText role="heading" variant={isShort ? "title" : "display"} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {body}
      </AppText>
      <View onLayout={fitOval} style={styles.ovalArea}>
        <View style={[styles.oval, { height: HEIGHT * scale, width: WIDTH * scale }]}>
          <View style={[styles.window, { backgroundColor: colors.surfaceMuted }]}>{children}</View>
          <Svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
            <Path d={MASK_PATH} fill={colors.background} fillRule="evenodd" />
            <Ellipse
              cx={150}
              cy={200}
              rx={147}
              ry={197}
              fill="none"
              stroke={colors.brand}
              strokeWidth={4}
            />
          </Svg>
        </View>
      </View>
      {hasTips && (
        <View style={styles.tips}>
          <Chip icon="sun" label={t("selfie.tipLight")} />
          <Chip icon="eye" label={t("selfie.tipGlasses")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, gap: 10, paddingTop: 8 },
  ovalArea: {
    alignItems: "center",
    flexGrow: 1,
    justifyContent: "center",
    marginVertical: 4,
    minHeight: 190,
  },
  oval: { padding: 4, position: "absolute" },
  window: { flex: 1, overflow: "hidden" },
  tips: { flexDirection: "row", flexWrap: "wrap", gap: 8, justifyContent: "center" },
});
