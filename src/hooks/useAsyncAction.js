import { useRef, useState } from "react";

import { useAppContext } from "@/providers/appContext";

/** Tracks an action that the user starts. `run` ignores calls while one is pending. */
export function useAsyncAction(action) {
  const { reportError } = useAppContext();
  const [status, setStatus] = useState({ isPending: false, error: null });
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function run(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isPending: true, error: null });
    try {
      await action(...actionArguments);
      setStatus({ isPending: false, error: null });
    } catch (error) {
      reportError(error);
      setStatus({ isPending: false, error });
    } finally {
      isRunningRef.current = false;
    }
  }

  function clearError() {
    setStatus((previous) => ({ ...previous, error: null }));
  }

  return { ...status, run, clearError };
}
