import { useConnectionStore } from "@/providers/appContext";

import { Notice } from "./Notice";

/** Gives the reason why an action is disabled while the phone has no network. */
export function OfflineNotice({ text }) {
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);

  return hasNetwork ? null : <Notice tone="warning" icon="wifi-off" text={text} />;
}
