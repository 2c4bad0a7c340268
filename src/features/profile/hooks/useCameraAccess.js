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

  useForegroundTask(getPermission, status === "denied");
  useEffect(() => {
    if (status === "undetermined") requestPermission().catch(reportError);
  }, [reportError, requestPermission, status]);

  return status ?? "undetermined";
}
