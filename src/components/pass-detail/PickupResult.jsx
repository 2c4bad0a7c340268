import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { LabeledValue } from "@/components/common/LabeledValue";
import { SheetContent } from "@/components/common/SheetContent";
import { StatusMessage } from "@/components/common/StatusMessage";
import { summarizeChildren } from "@/components/pass/summarizeChildren";
import { formatChildNames } from "@/features/passes/childNames";
import { useAppContext } from "@/providers/appContext";
import { useDateFormatter } from "@/providers/LocaleProvider";

import { CallSchoolButton } from "./SchoolButtons";

function PickupConfirmed({ pickup, pass, nextPass, onNextPass, onClose }) {
  const { t } = useTranslation();
  const { formatAtTime, formatTime } = useDateFormatter();
  const time = formatTime(Date.parse(pickup.at), { timeZone: pickup.schoolTimezone });

  const footer = (
    <>
      {nextPass && (
        <Button
          label={t("pickupResult.nextPass", { names: summarizeChildren(nextPass.children, t) })}
          onPress={onNextPass}
        />
      )}
      <Button
        variant={nextPass ? "secondary" : "primary"}
        label={t("common.done")}
        onPress={onClose}
      />
    </>
  );

  return (
    <SheetContent footer={footer}>
      <StatusMessage
        isProminent
        icon="check"
        tone="success"
        title={t("pickupResult.confirmedTitle")}
        body={`${formatChildNames(pickup.children)} ${formatAtTime(time)}`}
      />
      <Card color="surfaceRaised">
        <LabeledValue label={t("gate.school")} value={pickup.schoolName} />
        <LabeledValue label={t("pickupResult.parent")} value={pass.issuerName} />
      </Card>
    </SheetContent>
  );
}

function PickupRefused({ pickup, pass, onClose }) {
  const { t } = useTranslation();
  const { children } = pickup;
  const outcome = t("pickupResult.refusedBody", {
    name: children[0].firstName,
    count: children.length,
  });
  const advice = pass.state === "active" ? ` ${t("pickupResult.refusedAdvice")}` : "";

  const footer = (
    <>
      <CallSchoolButton school={pass.school} />
      <Button variant="secondary" label={t("common.close")} onPress={onClose} />
    </>
  );

  return (
    <SheetContent footer={footer}>
      <StatusMessage
        isProminent
        icon="user-x"
        tone="danger"
        title={t("pickupResult.refusedTitle")}
        body={outcome + advice}
      />
    </SheetContent>
  );
}

export function PickupResult(props) {
  const { reportError } = useAppContext();
  const isReleased = props.pickup.identityCheck === "passed";

  useEffect(() => {
    const feedback = isReleased ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
    notificationAsync(feedback).catch(reportError);
  }, [isReleased, reportError]);

  return isReleased ? <PickupConfirmed {...props} /> : <PickupRefused {...props} />;
}
