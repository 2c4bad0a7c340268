import { useProfileStore, useSessionStore } from "@/providers/appContext";

/**
 * Decides which routes are reachable. "profileMissing" follows a lost cache: the lock setting is
 * unknown until the profile is fetched again, so no pass may open.
 *
 * @returns {"signedOut" | "profileMissing" | "selfieMissing" | "ready"}
 */
export function useAccountStage() {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const hasProfile = useProfileStore((state) => state.delegate !== null);
  const hasSelfie = useProfileStore((state) => Boolean(state.delegate?.selfieUrl));

  if (!isSignedIn) return "signedOut";
  if (!hasProfile) return "profileMissing";
  return hasSelfie ? "ready" : "selfieMissing";
}
