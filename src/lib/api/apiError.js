/** Codes for failures that carry no error body from the server. */
export const CLIENT_ERROR_CODES = {
  cancelled: "cancelled",
  invalidBody: "invalidBody",
  network: "network",
  timeout: "timeout",
  unexpectedResponse: "unexpectedResponse",
};

/**
 * A failed request. It keeps neither the URL nor the request body, so it is safe in a crash
 * report: those hold invitation tokens and phone numbers.
 */
export class ApiError extends Error {
  constructor({ code, status, serverMessage, triesLeft, retryAfterSeconds }) {
    super(`API request failed: code=${code} status=${status ?? "none"}`);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.serverMessage = serverMessage;
    this.triesLeft = triesLeft;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

const CODES_BY_AXIOS_CODE = {
  ERR_CANCELED: CLIENT_ERROR_CODES.cancelled,
  ETIMEDOUT: CLIENT_ERROR_CODES.timeout,
};

/** @param {import("axios").AxiosError} axiosError */
export function convertAxiosError({ code, response }) {
  if (!response?.status) {
    return new ApiError({ code: CODES_BY_AXIOS_CODE[code] ?? CLIENT_ERROR_CODES.network });
  }
  return new ApiError({
    code: response.data?.code ?? CLIENT_ERROR_CODES.unexpectedResponse,
    status: response.status,
    serverMessage: response.data?.message,
    triesLeft: response.data?.triesLeft,
    retryAfterSeconds: Number(response.headers["retry-after"]) || undefined,
  });
}

export function isConnectionError(error) {
  return error.code === CLIENT_ERROR_CODES.network || error.code === CLIENT_ERROR_CODES.timeout;
}

/** Refusals and outages are normal operation. Anything else is a defect for the crash reporter. */
export function isExpectedError(error) {
  return (
    error instanceof ApiError &&
    error.status !== 500 &&
    error.code !== CLIENT_ERROR_CODES.invalidBody
  );
}
