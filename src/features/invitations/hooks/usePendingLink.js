import { router } from "expo-router";
import { useEffect } from "react";

import { getInvitationRoute } from "@/config/routes";
import { usePendingLinkStore } from "@/providers/appContext";

/** Opens the invitation that was waiting for sign-in and the selfie. */
export function usePendingLink() {
  const { token, clearToken } = usePendingLinkStore((state) => state);

  useEffect(() => {
    if (!token) return;
    clearToken();
    router.push(getInvitationRoute(token));
  }, [clearToken, token]);
}
