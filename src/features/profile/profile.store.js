import { createStore } from "zustand/vanilla";

import { coalesceCalls } from "@/lib/async/coalesceCalls";

import {
  downloadSelfie,
  fetchDelegate,
  isDelegate,
  updateDelegate,
  uploadSelfie,
} from "./profile.api";

export function createProfileStore({ services, apiClient, createCacheEntry, reportError }) {
  const { selfieFiles, crashReporter } = services;
  const cacheEntry = createCacheEntry("profile", isDelegate);

  /** Staff see the server's selfie, so a file error must block neither a launch nor a sign-in. */
  function tryFileOperation(operation) {
    try {
      return operation();
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  return createStore((set, get) => {
    function showDelegate(delegate) {
      const selfieUrl = delegate?.selfieUrl;
      const selfieUri = selfieUrl
        ? tryFileOperation(() => selfieFiles.findSelfie(selfieUrl))
        : null;
      set({ delegate, selfieUri });
      crashReporter.setUserId(delegate?.id ?? "");
    }

    function setDelegate(delegate) {
      showDelegate(delegate);
      cacheEntry.write(delegate);
    }

    // Concurrent updates can return out of order, so each applies only the fields that it changed.
    function applyFields(response, fieldNames) {
      const changes = Object.fromEntries(fieldNames.map((name) => [name, response[name]]));
      setDelegate({ ...get().delegate, ...changes });
    }

    return {
      /** @type {import("@/lib/api/schema").Delegate | null} */
      delegate: null,
      /** The local copy of `delegate.selfieUrl`, or null until it is downloaded. */
      selfieUri: null,

      setDelegate,

      refreshProfile: coalesceCalls(async () => {
        const delegateBeforeRequest = get().delegate;
        const delegate = await fetchDelegate(apiClient);
        if (get().delegate === delegateBeforeRequest) setDelegate(delegate);
      }),

      prefetchSelfie: coalesceCalls(async () => {
        const selfieUrl = get().delegate?.selfieUrl;
        if (!selfieUrl || get().selfieUri) return;
        const bytes = await downloadSelfie(apiClient, selfieUrl);
        if (get().delegate?.selfieUrl !== selfieUrl) return;
        set({ selfieUri: selfieFiles.saveSelfie(selfieUrl, bytes) });
      }),

      async updateProfile(changes) {
        applyFields(await updateDelegate(apiClient, changes), Object.keys(changes));
      },

      async replaceSelfie(captureUri, onProgress) {
        const filePart = await selfieFiles.createUploadPart(captureUri);
        const response = await uploadSelfie(apiClient, filePart, onProgress);
        applyFields(response, ["selfieUrl", "selfieCapturedAt"]);
      },

      async restoreState() {
        showDelegate(await cacheEntry.read());
      },

      async eraseState() {
        showDelegate(null);
        await cacheEntry.remove();
        tryFileOperation(selfieFiles.deleteSelfie);
      },
    };
  });
}
