import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { useProfileStore } from "@/providers/appContext";
import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

import { Icon } from "./Icon";

const SIZE = 60;

export function SelfieThumbnail() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selfieUri = useProfileStore((state) => state.selfieUri);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      {selfieUri ? (
        <Image
          accessible
          aria-label={t("selfie.yourPhoto")}
          source={{ uri: selfieUri }}
          style={styles.image}
        />
      ) : (
        <Icon name="user" size={26} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    borderRadius: RADIUS.button,
    height: SIZE,
    justifyContent: "center",
    overflow: "hidden",
    width: SIZE,
  },
  image: { height: SIZE, width: SIZE },
});
