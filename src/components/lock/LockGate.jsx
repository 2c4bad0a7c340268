import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { useHasLeftApp } from "@/features/lock/hooks/useHasLeftApp";
import { useLock } from "@/features/lock/hooks/useLock";
import { useAsyncAction } from "@/hooks/useAsyncAction";

import { LockedScreen } from "./LockedScreen";

/** Prompts when it mounts. Its unlocked state ends when it unmounts. */
function UnlockScope({ screenProps, children }) {
  const { promptOwner } = useLock();
  const [isUnlocked, setIsUnlocked] = useState(false);
  const unlock = useAsyncAction(async (options) => setIsUnlocked(await promptOwner(options)));

  const promptOnMount = useEffectEvent(() => unlock.run());
  useEffect(() => {
    promptOnMount();
  }, []);

  return isUnlocked ? children : <LockedScreen {...screenProps} unlock={unlock} />;
}

/** With the lock on, mounts `children` only after a prompt, and only for this visit. */
export function LockGate({ children, ...screenProps }) {
  const { isEnabled } = useLock();
  const isFocused = useIsFocused();
  const hasLeftApp = useHasLeftApp();

  if (!isEnabled) return children;
  if (!isFocused || hasLeftApp) return <LockedScreen {...screenProps} />;
  return <UnlockScope screenProps={screenProps}>{children}</UnlockScope>;
}
