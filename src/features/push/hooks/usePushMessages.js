import { router } from "expo-router";
import { useEffect } from "react";

import { getInvitationRoute, getPassRoute, ROUTES } from "@/config/routes";
import { useEventStore, usePushStore } from "@/providers/appContext";

function openEventSubject(event) {
  if (event.type === "pass.updated") router.navigate(getPassRoute(event.passId));
  if (event.type === "invitation.created") {
    router.navigate(getInvitationRoute(event.invitationToken));
  }
  if (event.type === "pickup.recorded") {
    if (router.canDismiss()) router.dismissAll();
    router.navigate(ROUTES.history);
  }
}

export function usePushMessages() {
  const channel = usePushStore((state) => state.channel);
  const handleEvent = useEventStore((state) => state.handleEvent);

  useEffect(
    () =>
      channel.onMessage(({ event, wasTapped }) => {
        handleEvent(event);
        if (wasTapped) openEventSubject(event);
      }),
    [channel, handleEvent],
  );
}
