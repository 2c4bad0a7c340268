import { create as createAxios, isAxiosError } from "axios";

import { ApiError, CLIENT_ERROR_CODES, convertAxiosError, isConnectionError } from "./apiError";

export const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Every request method takes an axios config, resolves with the response body and rejects with an
 * ApiError. A caller that uses the body adds `isValid(body)` to the config, so that a gateway's
 * page or a truncated body never replaces stored data.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => string | null} options.getToken
 * @param {() => string} options.getLanguage
 * @param {() => void} options.onUnauthorized Called for a 401 on a request of the current session.
 * @param {(isReachable: boolean) => void} options.onReachability Called after every request.
 */
export function createApiClient({
  baseUrl,
  getToken,
  getLanguage,
  onUnauthorized,
  onReachability,
}) {
  const httpClient = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
    transitional: { clarifyTimeoutError: true },
  });
  let sessionAbortController = new AbortController();

  async function requestWithoutSession({ token, isValid, ...config }) {
    try {
      const { data, status } = await httpClient.request({
        ...config,
        headers: {
          ...config.headers,
          "Accept-Language": getLanguage(),
          Authorization: token ? `Bearer ${token}` : undefined,
        },
      });
      onReachability(true);
      if (isValid && !(data && isValid(data))) {
        throw new ApiError({ code: CLIENT_ERROR_CODES.invalidBody, status });
      }
      return data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const apiError = convertAxiosError(error);
      onReachability(!isConnectionError(apiError));
      throw apiError;
    }
  }

  /** Rejects with the code "cancelled" when the session has ended, before or during the request. */
  async function request(config) {
    const token = getToken();
    if (!token) throw new ApiError({ code: CLIENT_ERROR_CODES.cancelled });
    try {
      return await requestWithoutSession({
        token,
        signal: sessionAbortController.signal,
        ...config,
      });
    } catch (error) {
      if (error.status !== 401) throw error;
      onUnauthorized();
      throw new ApiError({ code: CLIENT_ERROR_CODES.cancelled });
    }
  }

  /** Rejects the session's in-flight requests, so no response reaches the next account. */
  function cancelSessionRequests() {
    sessionAbortController.abort();
    sessionAbortController = new AbortController();
  }

  return { baseUrl, request, requestWithoutSession, cancelSessionRequests };
}
