import { StyleSheet, View } from "react-native";

import { RetryButton } from "@/components/common/LoadFailure";
import { StatusMessage } from "@/components/common/StatusMessage";
import { useTextContext } from "@/features/passes/hooks/useTextContext";
import { getUnavailableReason } from "@/features/passes/unavailableReason";

import { CallSchoolButton } from "./SchoolButtons";

const SYMBOLS = {
  revoked: { icon: "slash", tone: "neutral" },
  used: { icon: "check", tone: "neutral" },
  expired: { icon: "calendar", tone: "neutral" },
  notYetValid: { icon: "calendar", tone: "warning" },
  regularHours: { icon: "clock", tone: "warning" },
  secretMissing: { icon: "wifi-off", tone: "warning" },
};

export function UnavailableNotice({ pass, displayState, nowMs, onRetry }) {
  const reason = getUnavailableReason(pass, displayState, useTextContext(nowMs));

  return (
    <View style={styles.notice}>
      <StatusMessage {...SYMBOLS[displayState]} {...reason} style={styles.message} />
      {displayState === "secretMissing" && <RetryButton onRetry={onRetry} />}
      <CallSchoolButton school={pass.school} variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, paddingBottom: 8, paddingHorizontal: 20, paddingTop: 24 },
  message: { flexGrow: 0 },
});
