import { useIsFocused } from "expo-router";
import { useCallback } from "react";

import { useLoadAttempt } from "@/hooks/useLoadAttempt";
import { usePolling } from "@/hooks/usePolling";
import { useSecretStore } from "@/providers/appContext";

import { isSecretCurrent } from "../displayState";

const RETRY_INTERVAL_MS = 5_000;

/** Loads the secret of `pass` from secure storage or the server, and retries until it has it. */
export function usePassSecret(pass) {
  const secret = useSecretStore((state) => state.secrets[pass.id]);
  const loadSecret = useSecretStore((state) => state.loadSecret);
  const { attemptLoad, error } = useLoadAttempt(
    useCallback(() => loadSecret(pass), [loadSecret, pass]),
  );

  const isMissing = pass.state === "active" && !isSecretCurrent(pass, secret);
  usePolling(attemptLoad, RETRY_INTERVAL_MS, useIsFocused() && isMissing);

  return { secret, error, attemptLoad };
}
