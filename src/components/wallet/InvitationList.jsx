import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { useTextFit } from "@/components/common/useTextFit";
import { summarizeChildren } from "@/components/pass/summarizeChildren";
import { getInvitationRoute } from "@/config/routes";
import { PASS_TYPE_KEYS } from "@/features/passes/passText";
import { useInvitationStore } from "@/providers/appContext";
import { useTheme } from "@/providers/ThemeProvider";
import { BUTTON_HEIGHT, RADIUS } from "@/theme/layout";

function InvitationButton({ title, details = [], action, chevron, ...touchableProps }) {
  const { tint, border } = useTheme().tones.brand;
  const { isNarrow } = useTextFit();

  return (
    <Touchable
      {...touchableProps}
      style={[styles.row, { backgroundColor: tint, borderColor: border }]}
    >
      {!isNarrow && <Icon name="mail" size={22} color="brand" />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
      <View style={styles.action}>
        {!isNarrow && (
          <AppText variant="secondaryStrong" color="brand">
            {action}
          </AppText>
        )}
        <Icon name={chevron} color="brand" />
      </View>
    </Touchable>
  );
}

function InvitationRow({ invitation: { pass, token } }) {
  const { t } = useTranslation();

  return (
    <InvitationButton
      title={t("wallet.invitationFor", { names: summarizeChildren(pass.children, t) })}
      details={[
        t(PASS_TYPE_KEYS[pass.type].label),
        t("wallet.invitationFrom", { name: pass.issuerName }),
      ]}
      action={t("wallet.viewInvitation")}
      chevron="chevron-right"
      onPress={() => router.navigate(getInvitationRoute(token))}
    />
  );
}

/** With `hasPassesBelow`, several invitations collapse, so that the first pass stays in view. */
export function InvitationList({ hasPassesBelow }) {
  const { t } = useTranslation();
  const invitations = useInvitationStore((state) => state.invitations);
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = invitations.map((invitation) => (
    <InvitationRow key={invitation.token} invitation={invitation} />
  ));

  if (!hasPassesBelow || invitations.length <= 1) return rows;
  return (
    <>
      <InvitationButton
        title={t("wallet.invitationCount", { invitationCount: invitations.length })}
        action={isExpanded ? t("wallet.hideInvitations") : t("wallet.viewInvitation")}
        chevron={isExpanded ? "chevron-up" : "chevron-down"}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && rows}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: "row",
    gap: 12,
    minHeight: BUTTON_HEIGHT,
    paddingLeft: 16,
    paddingRight: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: { alignItems: "center", flexDirection: "row", gap: 4 },
});
