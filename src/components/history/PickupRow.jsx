import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Chip } from "@/components/common/Chip";
import { ListCell } from "@/components/common/ListCell";
import { useTextFit } from "@/components/common/useTextFit";
import { ChildNames } from "@/components/pass/ChildNames";
import { PassTile } from "@/components/pass/PassTile";
import { PASS_TYPE_KEYS } from "@/features/passes/passText";
import { useDateFormatter } from "@/providers/LocaleProvider";

export const PickupRow = memo(function PickupRow({ pickup, isFirst, isLast }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { isNarrow } = useTextFit();

  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <View accessible style={styles.row}>
        {!isNarrow && <PassTile type={pickup.passType} />}
        <View style={styles.details}>
          <View style={!isNarrow && styles.titleRow}>
            <ChildNames record={pickup} />
            <AppText variant="secondaryStrong">
              {formatTime(Date.parse(pickup.at), { timeZone: pickup.schoolTimezone })}
            </AppText>
          </View>
          <AppText variant="secondary" color="textSecondary">
            {pickup.schoolName}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(PASS_TYPE_KEYS[pickup.passType].label)}
          </AppText>
          {pickup.identityCheck !== "passed" && (
            <View style={styles.flags}>
              <Chip tone="danger" icon="user-x" label={t("pickupResult.refusedTitle")} />
              <AppText variant="caption" color="danger">
                {t("history.photoCheckFailed")}
              </AppText>
            </View>
          )}
          {pickup.flaggedOffHours && (
            <View style={styles.flags}>
              <Chip tone="warning" icon="flag" label={t("history.flagged")} />
            </View>
          )}
        </View>
      </View>
    </ListCell>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, paddingHorizontal: 16, paddingVertical: 13 },
  details: { flex: 1 },
  titleRow: {
    alignItems: "baseline",
    columnGap: 10,
    flexDirection: "row",
    justifyContent: "space-between",
  },
  flags: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
});
