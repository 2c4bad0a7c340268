const { create: createAxios } = require("axios");

const REQUEST_TIMEOUT_MS = 30_000;

/** A response with an error status. `code` and `body` come from the server. */
class ApiError extends Error {
  constructor({ config, status, data }) {
    super(`${config.method.toUpperCase()} ${config.url}: ${status} ${data.code}: ${data.message}`);
    this.name = "ApiError";
    this.status = status;
    this.code = data.code;
    this.body = data;
  }
}

// An AxiosError holds its socket, which a test worker cannot send to the test runner.
function throwSerializableError({ response, config, code, message }) {
  if (response) throw new ApiError(response);
  throw Object.assign(new Error(`${config.baseURL}${config.url}: ${message}`), { code });
}

/** Returns an axios instance whose calls resolve to the response body. */
function createHttpClient(baseURL, token) {
  const client = createAxios({
    baseURL,
    adapter: "http",
    proxy: false,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use((response) => response.data, throwSerializableError);
  return client;
}

module.exports = { createHttpClient };
