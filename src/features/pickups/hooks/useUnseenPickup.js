import { MINUTE_MS } from "@/lib/time/durations";
import { usePickupStore } from "@/providers/appContext";

const MAX_AGE_MS = 5 * MINUTE_MS;

/** Returns the pickup whose result Pass detail has yet to show, or null. */
export function useUnseenPickup(passId, nowMs) {
  const pickup = usePickupStore((state) => state.latestPickupsByPassId[passId]);
  const isSeen = usePickupStore((state) => state.seenPickupIds.includes(pickup?.id));
  if (!pickup || isSeen) return null;
  return nowMs - Date.parse(pickup.at) < MAX_AGE_MS ? pickup : null;
}
