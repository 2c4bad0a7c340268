import { useCallback, useState } from "react";

import { useLoadAttempt } from "@/hooks/useLoadAttempt";
import { usePolling } from "@/hooks/usePolling";
import { useInvitationStore } from "@/providers/appContext";

import { isInvitationRefusal } from "../invitationRefusals";

const RETRY_INTERVAL_MS = 5_000;

/** Loads the invitation for `token`, and retries until the server gives it or refuses it. */
export function useInvitation(token) {
  const loadInvitation = useInvitationStore((state) => state.loadInvitation);
  const [invitation, setInvitation] = useState(null);
  const { attemptLoad, error } = useLoadAttempt(
    useCallback(async () => setInvitation(await loadInvitation(token)), [loadInvitation, token]),
  );

  usePolling(attemptLoad, RETRY_INTERVAL_MS, invitation === null && !isInvitationRefusal(error));

  return { invitation, error, attemptLoad };
}
