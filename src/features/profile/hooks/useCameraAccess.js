import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";

import { useForegroundTask } from "@/hooks/useForegroundTask";
import { useAppContext } from "@/providers/appContext";

/**
 * Asks for the camera once, and checks again on return from the system settings.
 *
 * @returns {"undetermined" | "granted" | "denied"}
 */
export function useCameraAccess() {
  const { reportError } = useAppContext();
  const [permission, requestPermission, getPermission] = useCameraPermissions();
  const status = permission?.status;
  // Android reports "denied" when an "Only this time" grant has ended, yet prompts again.
  const canRequest = permission !== null && !permission.granted && permission.canAskAgain;

  useForegroundTask(getPermission, status === "denied");
  useEffect(() => {
    if (canRequest) requestPermission().catch(reportError);
  }, [canRequest, reportError, requestPermission]);

  return status ?? "undetermined";
}
