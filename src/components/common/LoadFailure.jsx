import { useTranslation } from "react-i18next";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { getErrorText } from "@/i18n/errorText";
import { isConnectionError } from "@/lib/api/apiError";

import { Button } from "./Button";
import { StatusMessage } from "./StatusMessage";

export function RetryButton({ onRetry }) {
  const { t } = useTranslation();
  const retry = useAsyncAction(onRetry);

  return (
    <Button
      icon="refresh-cw"
      label={t("common.retry")}
      isBusy={retry.isPending}
      onPress={retry.run}
    />
  );
}

/** For a failed load with nothing cached to show instead. */
export function LoadFailure({ title, error, onRetry }) {
  const { t } = useTranslation();

  return (
    <StatusMessage
      icon={isConnectionError(error) ? "wifi-off" : "alert-circle"}
      tone="warning"
      title={title}
      body={getErrorText(error, t)}
    >
      <RetryButton onRetry={onRetry} />
    </StatusMessage>
  );
}
