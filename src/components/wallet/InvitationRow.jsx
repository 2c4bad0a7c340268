import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { useTextFit } from "@/components/common/useTextFit";
import { getInvitationRoute } from "@/config/routes";
import { useTheme } from "@/providers/ThemeProvider";
import { RADIUS } from "@/theme/layout";

export function InvitationRow({ invitation }) {
  const { t } = useTranslation();
  const { tint, border } = useTheme().tones.brand;
  const { isNarrow } = useTextFit();

  return (
    <Touchable
      onPress={() => router.navigate(getInvitationRoute(invitation.token))}
      style={[styles.row, { backgroundColor: tint, borderColor: border }]}
    >
      <Icon name="mail" size={22} color="brand" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t("accept.title")}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t("wallet.invitationFrom", { name: invitation.pass.issuerName })}
        </AppText>
      </View>
      {!isNarrow && (
        <AppText variant="secondaryStrong" color="brand">
          {t("wallet.viewInvitation")}
        </AppText>
      )}
      <Icon name="chevron-right" color="brand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: "row",
    gap: 4,
    paddingLeft: 16,
    paddingRight: 14,
    paddingVertical: 10,
  },
  text: { flex: 1, paddingHorizontal: 8 },
});
