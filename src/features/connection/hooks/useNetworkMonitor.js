import { addEventListener, configure } from "@react-native-community/netinfo";
import { useEffect } from "react";

import { useConnectionStore } from "@/providers/appContext";

export function useNetworkMonitor() {
  const setHasNetwork = useConnectionStore((state) => state.setHasNetwork);

  useEffect(() => {
    // The default probe contacts a third party; the app's own requests measure reachability.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => setHasNetwork(isConnected !== false));
  }, [setHasNetwork]);
}
