import { useEffect } from "react";

import { useAppContext } from "@/providers/appContext";

import { useIsForeground } from "./useAppState";

/** Runs the async `task` when it changes or becomes enabled, and on return to the foreground. */
export function useForegroundTask(task, isEnabled = true) {
  const { reportError } = useAppContext();
  const shouldRun = useIsForeground() && isEnabled;

  useEffect(() => {
    if (shouldRun) task().catch(reportError);
  }, [reportError, shouldRun, task]);
}
