import { router } from "expo-router";
import { useState } from "react";

import { useOfflineText } from "@/components/pass/useOfflineText";
import { useNowMs } from "@/features/clock/hooks/useNowMs";
import { getPassDisplayState, isEndedState } from "@/features/passes/displayState";
import { useGateDisplay } from "@/features/passes/hooks/useGateDisplay";
import { useNextPass } from "@/features/passes/hooks/useNextPass";
import { usePassSecret } from "@/features/passes/hooks/usePassSecret";
import { SECOND_MS } from "@/lib/time/durations";
import { getPassStyle } from "@/theme/passStyles";

import { GateFooter } from "./GateFooter";
import { GateHeader } from "./GateHeader";
import { GatePage } from "./GatePage";
import { PassSheet } from "./PassSheet";
import { QrTicket } from "./QrTicket";
import { SchoolButtons } from "./SchoolButtons";
import { Ticket } from "./Ticket";
import { UnavailableNotice } from "./UnavailableNotice";

export function PassView({ pass }) {
  const nowMs = useNowMs(SECOND_MS);
  const { secret, error: secretError, attemptLoad } = usePassSecret(pass);
  const nextPass = useNextPass(pass, nowMs);
  const offlineText = useOfflineText(nowMs);
  const [isInfoOpen, setIsInfoOpen] = useState(false);

  const displayState = getPassDisplayState(pass, nowMs, secret);
  const isUsable = displayState === "usable";
  // The QR's layout stays while its secret loads, so that nothing moves when it appears.
  const hasQrLayout = isUsable || (displayState === "secretMissing" && secretError === null);
  const passStyle = getPassStyle(pass.type, isEndedState(displayState));
  useGateDisplay(isUsable);

  const openNextPass = () => router.setParams({ passId: nextPass.id });
  const header = (
    <GateHeader pass={pass} passStyle={passStyle} onOpenInfo={() => setIsInfoOpen(true)} />
  );
  const footer = (offlineText || nextPass) && (
    <GateFooter
      offlineText={offlineText}
      nextPass={nextPass}
      passStyle={passStyle}
      onNextPass={openNextPass}
    />
  );

  return (
    <>
      <GatePage passStyle={passStyle} header={header} footer={footer}>
        {hasQrLayout ? (
          <QrTicket
            pass={pass}
            passStyle={passStyle}
            secret={isUsable ? secret.secret : null}
            nowMs={nowMs}
          />
        ) : (
          <Ticket pass={pass}>
            <UnavailableNotice
              pass={pass}
              displayState={displayState}
              nowMs={nowMs}
              onRetry={attemptLoad}
            />
          </Ticket>
        )}
        {hasQrLayout && !nextPass && <SchoolButtons school={pass.school} passStyle={passStyle} />}
      </GatePage>
      <PassSheet
        pass={pass}
        nextPass={nextPass}
        nowMs={nowMs}
        isInfoOpen={isInfoOpen}
        onCloseInfo={() => setIsInfoOpen(false)}
        onNextPass={openNextPass}
      />
    </>
  );
}
