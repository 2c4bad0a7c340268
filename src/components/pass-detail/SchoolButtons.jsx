import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common/Button";
import { showToast } from "@/components/common/Toasts";
import { formatPhone } from "@/features/auth/phoneNumber";
import { getCallUrl, getDirectionsUrl } from "@/features/passes/schoolLinks";

/** A device with no app for the link, such as a tablet, shows `fallbackText` instead. */
function LinkButton({ url, fallbackText, ...buttonProps }) {
  const openLink = () => openURL(url).catch(() => showToast(fallbackText, buttonProps.icon));

  return <Button {...buttonProps} onPress={openLink} />;
}

export function CallSchoolButton({ school, ...buttonProps }) {
  const { t } = useTranslation();

  if (!school.phone) return null;
  return (
    <LinkButton
      {...buttonProps}
      icon="phone"
      label={t("gate.callSchool")}
      url={getCallUrl(school)}
      fallbackText={formatPhone(school.phone)}
    />
  );
}

function DirectionsButton({ school, ...buttonProps }) {
  const { t } = useTranslation();

  if (!school.address) return null;
  return (
    <LinkButton
      {...buttonProps}
      icon="navigation"
      label={t("gate.directions")}
      url={getDirectionsUrl(school)}
      fallbackText={school.address}
    />
  );
}

export function SchoolButtons(buttonProps) {
  return (
    <View style={styles.row}>
      <CallSchoolButton {...buttonProps} style={styles.button} />
      <DirectionsButton {...buttonProps} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  button: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: 12 },
});
