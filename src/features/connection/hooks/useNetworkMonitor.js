import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { useEffect } from "react";

import { useForegroundTask } from "@/hooks/useForegroundTask";
import { useConnectionStore } from "@/providers/appContext";

export function useNetworkMonitor() {
  const setHasNetwork = useConnectionStore((state) => state.setHasNetwork);

  useEffect(() => {
    // The default probe contacts a third party; the app's own requests measure reachability.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => setHasNetwork(isConnected !== false));
  }, [setHasNetwork]);

  // iOS sends no event for a change that happens while the app is in the background.
  useForegroundTask(refresh);
}
