import { useTranslation } from "react-i18next";
import { StyleSheet, Switch, View } from "react-native";

import { ErrorNotice } from "@/components/common/Notice";
import { useLock } from "@/features/lock/hooks/useLock";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useProfileStore } from "@/providers/appContext";
import { useTheme } from "@/providers/ThemeProvider";
import { FIXED_COLORS } from "@/theme/colors";

import { MenuItem } from "./MenuItem";

export function LockItem({ onScreenLockMissing }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isEnabled, enrollment, promptOwner } = useLock();
  const updateProfile = useProfileStore((state) => state.updateProfile);
  // A lock that is on can always be turned off, with the passcode if need be.
  const isUnavailable = !isEnabled && enrollment !== null && enrollment !== "biometrics";

  const toggle = useAsyncAction(async (biometricLock) => {
    if (enrollment === "none") onScreenLockMissing();
    // Turning it on prompts too, which proves that the user will be able to unlock at the gate.
    else if (await promptOwner()) await updateProfile({ biometricLock });
  });

  return (
    <View>
      <MenuItem
        icon="lock"
        title={t("settings.lock")}
        subtitle={isUnavailable ? t("settings.lockUnavailable") : t("settings.lockScope")}
        trailing={
          <Switch
            aria-label={t("settings.lock")}
            disabled={isUnavailable || toggle.isPending}
            hitSlop={12}
            ios_backgroundColor={colors.inputBorder}
            onValueChange={toggle.run}
            thumbColor={FIXED_COLORS.white}
            trackColor={{ false: colors.inputBorder, true: colors.brand }}
            value={isEnabled}
          />
        }
      />
      {toggle.error && (
        <View style={styles.error}>
          <ErrorNotice error={toggle.error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: 12, paddingHorizontal: 16 },
});
