import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { LabeledValue } from "@/components/common/LabeledValue";
import { SheetContent } from "@/components/common/SheetContent";
import { PassBand } from "@/components/pass/PassBand";
import { useTextContext } from "@/features/passes/hooks/useTextContext";
import { getSchoolHoursText } from "@/features/passes/passText";

import { SchoolButtons } from "./SchoolButtons";

export function PassInfo({ pass, nowMs, onClose }) {
  const textContext = useTextContext(nowMs);
  const { t, dateFormatter } = textContext;
  const { school, validFrom, validUntil } = pass;
  const formatTimestamp = (timestamp) =>
    dateFormatter.formatDateTime(Date.parse(timestamp), { timeZone: school.timezone, nowMs });

  return (
    <SheetContent
      title={t("gate.infoTitle")}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Card color="surfaceRaised">
        <PassBand type={pass.type} hasDescription />
        <LabeledValue label={t("gate.sentBy")} value={pass.issuerName} />
        <LabeledValue label={t("gate.starts")} value={formatTimestamp(validFrom)} />
        <LabeledValue
          label={t("gate.ends")}
          value={validUntil ? formatTimestamp(validUntil) : t("validity.noEnd")}
        />
      </Card>
      <Card color="surfaceRaised">
        <LabeledValue label={t("gate.school")} value={school.name} />
        <LabeledValue label={t("gate.hours")} value={getSchoolHoursText(school, textContext)} />
        {school.address ? <LabeledValue label={t("gate.address")} value={school.address} /> : null}
      </Card>
      <SchoolButtons school={school} variant="secondary" />
    </SheetContent>
  );
}
