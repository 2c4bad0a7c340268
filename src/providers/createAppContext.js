import { getLocales } from "expo-localization";

import { createStores } from "@/features/createStores";
import { resolveLanguage } from "@/features/preferences/language";
import { createApiClient } from "@/lib/api/apiClient";
import { isExpectedError } from "@/lib/api/apiError";

export function createAppContext({ services, apiUrl }) {
  function reportError(error) {
    if (!isExpectedError(error)) services.crashReporter.recordError(error);
  }

  const apiClient = createApiClient({
    baseUrl: apiUrl,
    getToken: () => stores.session.getState().token,
    getLanguage: () => resolveLanguage(stores.preferences.getState().language, getLocales()),
    onUnauthorized: () => stores.session.getState().handleUnauthorized().catch(reportError),
    onReachability: (isReachable) => stores.connection.getState().setServerReachable(isReachable),
  });
  const stores = createStores({ services, apiClient, reportError });

  return { services, stores, reportError };
}
