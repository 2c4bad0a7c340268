import { usePassStore, usePickupStore, useSecretStore } from "@/providers/appContext";

import { findNextPass } from "../nextPass";

export function useNextPass(currentPass, nowMs) {
  const passes = usePassStore((state) => state.passes);
  const pickups = usePickupStore((state) => state.pickups);
  return useSecretStore(({ secrets }) =>
    findNextPass({ currentPass, passes, pickups, secrets, nowMs }),
  );
}
