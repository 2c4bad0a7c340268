import { StyleSheet, View } from "react-native";

import { Card } from "@/components/common/Card";
import { FadeIn } from "@/components/common/FadeIn";
import { TwoToneTitle } from "@/components/common/Headings";
import { LabeledValue } from "@/components/common/LabeledValue";
import { BringIdBanner } from "@/components/pass/BringIdBanner";
import { ChildList } from "@/components/pass/ChildList";
import { PassBand } from "@/components/pass/PassBand";
import { useNowMs } from "@/features/clock/hooks/useNowMs";
import { useTextContext } from "@/features/passes/hooks/useTextContext";
import { getValidityText } from "@/features/passes/passText";
import { MINUTE_MS } from "@/lib/time/durations";
import { useTheme } from "@/providers/ThemeProvider";

export function InvitationDetails({ pass }) {
  const { tones } = useTheme();
  const textContext = useTextContext(useNowMs(MINUTE_MS));
  const { t } = textContext;

  return (
    <>
      <FadeIn>
        <TwoToneTitle firstLine={pass.issuerName} secondLine={t("accept.sentYou")} />
      </FadeIn>
      <FadeIn index={1}>
        <Card>
          <View>
            <PassBand type={pass.type} hasDescription />
            <ChildList pass={pass} style={styles.children} />
          </View>
          <LabeledValue label={t("gate.school")} value={pass.school.name} />
          <LabeledValue label={t("accept.valid")} value={getValidityText(pass, textContext)} />
        </Card>
      </FadeIn>
      {pass.isSelfieUnverified && (
        <FadeIn index={2}>
          <BringIdBanner palette={tones.warning} />
        </FadeIn>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  children: { padding: 16 },
});
