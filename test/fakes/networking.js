import { EventEmitter } from "node:events";
import http from "node:http";
import { buffer as readStream } from "node:stream/consumers";
import NodeWebSocket from "ws";

import { fileSystem } from "./fileSystem";

/** Lets the proxy tell which of the phone's pending requests it is holding. */
export const REQUEST_ID_HEADER = "x-test-request-id";

const MULTIPART_BOUNDARY = "hometime-test-boundary";

/** HTTP requests without a response, and sockets without a first message. */
export const pendingRequestIds = new Set();

const requestEvents = new EventEmitter().setMaxListeners(0);
const requestsById = new Map();
let lastRequestId = 0;

function createPendingRequestId() {
  pendingRequestIds.add(++lastRequestId);
  return lastRequestId;
}

/** As on a phone, a FormData part is the content of the file at its `uri`. */
function writeMultipartBody(request, formData) {
  request.setHeader("content-type", `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`);
  for (const { headers, uri } of formData.getParts()) {
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    request.write(`--${MULTIPART_BOUNDARY}\r\n${headerLines.join("")}\r\n`);
    request.write(fileSystem.files.get(uri));
    request.write("\r\n");
  }
  request.end(`--${MULTIPART_BOUNDARY}--\r\n`);
}

function sendRequest(method, _name, url, headers, body, responseType, _updates, timeoutMs, onId) {
  const id = createPendingRequestId();
  const emitEvent = (name, ...values) => requestEvents.emit(name, [id, ...values]);
  const options = { method, headers: { ...headers, [REQUEST_ID_HEADER]: id }, agent: false };
  const request = http.request(url, options);
  const timerId = setTimeout(() => completeRequest("timeout"), timeoutMs);

  function completeRequest(errorText) {
    clearTimeout(timerId);
    request.destroy();
    requestsById.delete(id);
    pendingRequestIds.delete(id);
    emitEvent("didCompleteNetworkResponse", errorText, errorText === "timeout");
  }

  async function readResponse(response) {
    const bytes = await readStream(response);
    emitEvent("didReceiveNetworkResponse", response.statusCode, response.headers, url);
    emitEvent("didReceiveNetworkData", bytes.toString(responseType === "text" ? "utf8" : "base64"));
    completeRequest(null);
  }

  const failRequest = (error) => completeRequest(error.message);
  requestsById.set(id, request);
  onId(id);
  request.on("response", (response) => readResponse(response).catch(failRequest));
  request.on("finish", () => emitEvent("didSendNetworkData", 1, 1));
  request.on("error", failRequest);
  if (body instanceof FormData) writeMultipartBody(request, body);
  else request.end(body ?? undefined);
}

jest.doMock("react-native/Libraries/Network/RCTNetworking", () => ({
  default: {
    sendRequest,
    abortRequest: (id) => requestsById.get(id)?.destroy(new Error("aborted")),
    addListener(name, listener) {
      requestEvents.on(name, listener);
      return { remove: () => requestEvents.off(name, listener) };
    },
  },
}));

// With React Native's own classes in place, axios selects the adapter that it uses on a phone.
globalThis.XMLHttpRequest = require("react-native/Libraries/Network/XMLHttpRequest").default;
globalThis.FormData = require("react-native/Libraries/Network/FormData").default;

globalThis.WebSocket = class extends NodeWebSocket {
  constructor(url) {
    const id = createPendingRequestId();
    super(url, { headers: { [REQUEST_ID_HEADER]: id } });
    for (const name of ["message", "error", "close"]) {
      this.on(name, () => pendingRequestIds.delete(id));
    }
  }
};
