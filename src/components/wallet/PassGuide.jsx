import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { SheetContent } from "@/components/common/SheetContent";
import { PassBand } from "@/components/pass/PassBand";
import { PASS_TYPES } from "@/features/passes/passCache";
import { RADIUS } from "@/theme/layout";

export function PassGuide({ onClose }) {
  const { t } = useTranslation();

  return (
    <SheetContent
      title={t("guide.title")}
      footer={<Button variant="secondary" label={t("common.done")} onPress={onClose} />}
    >
      {PASS_TYPES.map((type) => (
        <PassBand key={type} type={type} hasDescription style={styles.band} />
      ))}
      <AppText variant="secondary" color="textSecondary">
        {t("guide.ended")}
      </AppText>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  band: { borderRadius: RADIUS.button },
});
