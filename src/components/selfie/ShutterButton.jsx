import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/common/Touchable";
import { FIXED_COLORS } from "@/theme/colors";
import { RADIUS } from "@/theme/layout";

export function ShutterButton({ isDisabled, onPress }) {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t("selfie.shutter")}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <View style={styles.disc} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: "center",
    borderColor: FIXED_COLORS.white,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    padding: 4,
  },
  disc: { backgroundColor: FIXED_COLORS.white, borderRadius: RADIUS.pill, height: 66, width: 66 },
  disabled: { opacity: 0.45 },
});
