import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { IconText } from "@/components/common/IconText";
import { Touchable } from "@/components/common/Touchable";
import { ChildAvatar } from "@/components/pass/ChildList";
import { ChildNames } from "@/components/pass/ChildNames";
import { PassBand } from "@/components/pass/PassBand";
import { getPassRoute } from "@/config/routes";
import { formatChildNames, getChildInitial } from "@/features/passes/childNames";
import { isEndedState } from "@/features/passes/displayState";
import { useTextContext } from "@/features/passes/hooks/useTextContext";
import { wasUsedToday } from "@/features/passes/nextPass";
import { getStatusText, getValidityText, PASS_TYPE_KEYS } from "@/features/passes/passText";
import { useTheme } from "@/providers/ThemeProvider";
import { THEMES } from "@/theme/colors";
import { RADIUS } from "@/theme/layout";

// The status chip is white on every band, so it takes the light theme's colours.
const CHIP_COLORS = THEMES.light.colors;

function getFooterNotes(pass, isEnded, { t, dateFormatter, nowMs }) {
  const notes = [];
  if (wasUsedToday(pass, nowMs)) {
    const timeZone = pass.school.timezone;
    const time = dateFormatter.formatTime(Date.parse(pass.lastPickupAt), { timeZone });
    notes.push({ icon: "check-circle", color: "success", text: t("wallet.pickedUp", { time }) });
  }
  if (pass.isSelfieUnverified && !isEnded) {
    notes.push({ icon: "user-check", color: "warning", text: t("gate.bringId") });
  }
  return notes;
}

export const PassCard = memo(function PassCard({ pass, availability, nowMs }) {
  const { colors } = useTheme();
  const textContext = useTextContext(nowMs);
  const { children, school, type } = pass;
  const isEnded = isEndedState(availability);
  const names = formatChildNames(children);
  const status = getStatusText(pass, availability, textContext);
  const validity = getValidityText(pass, textContext);
  const notes = getFooterNotes(pass, isEnded, textContext);
  const typeLabel = textContext.t(PASS_TYPE_KEYS[type].label);

  const statusChip = (
    <IconText
      icon={availability === "usable" ? "check" : undefined}
      text={status}
      variant="captionStrong"
      color={isEnded ? CHIP_COLORS.textSecondary : CHIP_COLORS.success}
      style={styles.statusChip}
    />
  );

  return (
    <Touchable
      aria-label={[
        names,
        school.name,
        typeLabel,
        status,
        validity,
        ...notes.map((note) => note.text),
      ].join(", ")}
      onPress={() => router.navigate(getPassRoute(pass.id))}
      style={styles.card}
    >
      <Card>
        <View>
          <PassBand type={type} isEnded={isEnded} chip={statusChip} />
          <View style={styles.body}>
            <ChildAvatar
              text={children.length === 1 ? getChildInitial(children[0]) : children.length}
            />
            <View style={styles.names}>
              <ChildNames record={pass} />
              <AppText variant="secondary" color="textSecondary">
                {school.name}
              </AppText>
            </View>
            <Icon name="chevron-right" color="textSecondary" />
          </View>
        </View>
        <View style={[styles.footer, { backgroundColor: colors.surfaceRaised }]}>
          <IconText icon="calendar" text={validity} />
          {notes.map((note) => (
            <IconText key={note.icon} {...note} />
          ))}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  statusChip: {
    backgroundColor: CHIP_COLORS.surface,
    borderRadius: RADIUS.tile,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  body: {
    alignItems: "center",
    flexDirection: "row",
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  names: { flex: 1 },
  footer: {
    columnGap: 12,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: 16,
    paddingVertical: 9,
    rowGap: 4,
  },
});
