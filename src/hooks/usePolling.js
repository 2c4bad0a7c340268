import { useEffect } from "react";

import { useAppContext } from "@/providers/appContext";

import { useIsForeground } from "./useAppState";

/** Runs the async `task` at once and then every `intervalMs`, never in the background. */
export function usePolling(task, intervalMs, isEnabled) {
  const { reportError } = useAppContext();
  const shouldPoll = useIsForeground() && isEnabled;

  useEffect(() => {
    if (!shouldPoll) return undefined;
    const runTask = () => task().catch(reportError);
    runTask();
    const timerId = setInterval(runTask, intervalMs);
    return () => clearInterval(timerId);
  }, [intervalMs, reportError, shouldPoll, task]);
}
