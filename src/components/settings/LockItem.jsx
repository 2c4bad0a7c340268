import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ErrorNotice } from "@/components/common/Notice";
import { useLock } from "@/features/lock/hooks/useLock";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useProfileStore } from "@/providers/appContext";

import { MenuItem } from "./MenuItem";
import { SwitchIndicator } from "./SwitchIndicator";

export function LockItem({ onScreenLockMissing }) {
  const { t } = useTranslation();
  const { isEnabled, enrollment, promptOwner } = useLock();
  const updateProfile = useProfileStore((state) => state.updateProfile);
  // A lock that is on can always be turned off, with the passcode if need be.
  const isUnavailable = !isEnabled && enrollment !== null && enrollment !== "biometrics";

  const toggle = useAsyncAction(async (biometricLock) => {
    if (enrollment === "none") onScreenLockMissing();
    // Turning it on prompts too, which proves that the user will be able to unlock at the gate.
    else if (await promptOwner()) await updateProfile({ biometricLock });
  });
  const isDisabled = isUnavailable || toggle.isPending;
  const subtitle = isUnavailable ? t("settings.lockUnavailable") : t("settings.lockScope");

  return (
    <View>
      <MenuItem
        icon="lock"
        title={t("settings.lock")}
        subtitle={subtitle}
        trailing={<SwitchIndicator isOn={isEnabled} isDisabled={isDisabled} />}
        role="switch"
        aria-label={t("settings.lock")}
        aria-checked={isEnabled}
        accessibilityHint={subtitle}
        disabled={isDisabled}
        onPress={() => toggle.run(!isEnabled)}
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
