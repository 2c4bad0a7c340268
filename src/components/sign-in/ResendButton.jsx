import { useTranslation } from "react-i18next";

import { TextButton } from "@/components/common/TextButton";
import { useNowMs } from "@/features/clock/hooks/useNowMs";
import { SECOND_MS } from "@/lib/time/durations";
import { useSignInStore } from "@/providers/appContext";

export function ResendButton({ isBusy, isDisabled, onPress }) {
  const { t } = useTranslation();
  const resendAtMs = useSignInStore((state) => state.resendAtMs);
  const secondsLeft = Math.ceil((resendAtMs - useNowMs(SECOND_MS)) / SECOND_MS);

  if (isBusy) return <TextButton icon="send" label={t("code.resending")} isDisabled />;
  if (secondsLeft > 0) {
    const countdown = `0:${String(secondsLeft).padStart(2, "0")}`;
    return <TextButton icon="clock" label={t("code.resendIn", { countdown })} isDisabled />;
  }
  return (
    <TextButton
      icon="refresh-cw"
      label={t("code.resend")}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
