import { Sheet } from "@/components/common/Sheet";
import { useUnseenPickup } from "@/features/pickups/hooks/useUnseenPickup";
import { usePickupStore } from "@/providers/appContext";

import { PassInfo } from "./PassInfo";
import { PickupResult } from "./PickupResult";

/** The sheet of Pass detail. A pickup's result replaces the pass information. */
export function PassSheet({ pass, nextPass, nowMs, isInfoOpen, onCloseInfo, onNextPass }) {
  const pickup = useUnseenPickup(pass.id, nowMs);
  const markPickupSeen = usePickupStore((state) => state.markPickupSeen);

  function closeSheet() {
    if (pickup) markPickupSeen(pickup.id);
    onCloseInfo();
  }

  function openNextPass() {
    closeSheet();
    onNextPass();
  }

  const result = pickup && (
    <PickupResult
      key={pickup.id}
      pickup={pickup}
      pass={pass}
      nextPass={nextPass}
      onNextPass={openNextPass}
      onClose={closeSheet}
    />
  );
  const info = isInfoOpen && <PassInfo pass={pass} nowMs={nowMs} onClose={closeSheet} />;

  return <Sheet onClose={closeSheet}>{result ?? info}</Sheet>;
}
