import { useEffect } from "react";

import {
  useAppContext,
  usePassStore,
  useProfileStore,
  useSecretStore,
} from "@/providers/appContext";

import { isSecretStored } from "../secrets.store";

/** Stores what Pass detail needs offline, after every change and every successful refresh. */
export function useOfflinePrefetch() {
  const { reportError } = useAppContext();
  const passes = usePassStore((state) => state.passes);
  const lastCheckedAtMs = usePassStore((state) => state.lastCheckedAtMs);
  const selfieUrl = useProfileStore((state) => state.delegate?.selfieUrl);
  const prefetchSecrets = useSecretStore((state) => state.prefetchSecrets);
  const prefetchSelfie = useProfileStore((state) => state.prefetchSelfie);

  useEffect(() => {
    prefetchSecrets().catch(reportError);
    prefetchSelfie().catch(reportError);
  }, [lastCheckedAtMs, passes, prefetchSecrets, prefetchSelfie, reportError, selfieUrl]);
}

/** True when the pass list, the selfie and the secret of every active pass are stored. */
export function useIsReadyOffline() {
  const passes = usePassStore((state) => state.passes);
  const isCached = usePassStore((state) => state.isCached);
  const hasSelfie = useProfileStore((state) => state.selfieUri !== null);
  const activePasses = passes.filter((pass) => pass.state === "active");
  const hasAllSecrets = useSecretStore(({ secrets }) =>
    activePasses.every((pass) => isSecretStored(pass, secrets[pass.id])),
  );
  return activePasses.length > 0 && isCached && hasSelfie && hasAllSecrets;
}
