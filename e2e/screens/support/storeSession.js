import { STORAGE_FORMAT_VERSION } from "@/lib/storage/storageEntry";

/** Replaces the app's storage with the session of `delegate` and `cacheEntries`, by key. */
export function storeSession({ context, baseURL, delegate, cacheEntries }) {
  const session = { token: delegate.token, receivedAtMs: Date.now() };
  const localStorage = Object.entries({ "standIn.secure.session": session, ...cacheEntries }).map(
    ([name, data]) => ({ name, value: JSON.stringify({ version: STORAGE_FORMAT_VERSION, data }) }),
  );
  return context.setStorageState({ cookies: [], origins: [{ origin: baseURL, localStorage }] });
}
