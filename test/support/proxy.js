import { once } from "node:events";
import http from "node:http";
import { buffer as readStream } from "node:stream/consumers";
import { WebSocket, WebSocketServer } from "ws";

import { LOOPBACK_ADDRESS } from "../../dev/backend/listen";
import { REQUEST_ID_HEADER } from "../fakes/networking";

const MIN_APPLICATION_CLOSE_CODE = 4000;

function matchesRule({ route, token }, { method, url, headers }) {
  if (token && headers.authorization !== `Bearer ${token}`) return false;
  const requestLine = `${method} ${url}`;
  return typeof route === "string" ? route === requestLine : (route?.test(requestLine) ?? true);
}

async function forwardRequest(request, targetUrl) {
  const { method, headers, url } = request;
  const body = await readStream(request);
  const forwarded = http.request(targetUrl + url, { method, headers, agent: false }).end(body);
  const [response] = await once(forwarded, "response");
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await readStream(response),
  };
}

function writeResponse(response, { status = 200, headers = {}, body = "" }) {
  const { "content-length": _length, "transfer-encoding": _encoding, ...otherHeaders } = headers;
  response.writeHead(status, otherHeaders).end(body);
}

function relayMessages(source, destination, isMuted) {
  source.on("message", (data) => isMuted() || destination.send(data.toString()));
  source.on("error", () => destination.terminate());
  source.on("close", (code) => {
    if (code >= MIN_APPLICATION_CLOSE_CODE) destination.close(code);
    else destination.terminate();
  });
}

/**
 * Starts the network between the phone and the server at `targetUrl`.
 *
 * A `route` is a string such as "GET /passes", a RegExp for such strings, or undefined for every
 * request. Each method that adds a fault returns the function that removes it.
 */
export async function startProxy(targetUrl) {
  const requestLog = [];
  const heldRequestIds = new Set();
  const rules = new Set();
  const connections = new Set();
  const socketServer = new WebSocketServer({ noServer: true });
  let lastServerTimeMs;

  function findRule(kind, request) {
    return [...rules].findLast((rule) => rule.kind === kind && matchesRule(rule, request));
  }

  function addRule(rule) {
    rules.add(rule);
    return () => rules.delete(rule);
  }

  /** Resolves with the result of `sendToServer` when the rules let it reach the phone. */
  async function applyRules(request, sendToServer) {
    requestLog.push(request);
    if (findRule("drop", request)) throw new Error(`dropped request: url=${request.url}`);
    const holdRule = findRule("hold", request);
    const result = await sendToServer();
    if (holdRule) {
      const requestId = Number(request.headers[REQUEST_ID_HEADER]);
      heldRequestIds.add(requestId);
      await holdRule.releasePromise;
      heldRequestIds.delete(requestId);
    }
    return result;
  }

  async function handleRequest(request, response) {
    const result = await applyRules(request, () => forwardRequest(request, targetUrl));
    if (result.body.includes('"serverTime"')) {
      lastServerTimeMs = Date.parse(JSON.parse(result.body).serverTime);
    }
    writeResponse(response, findRule("rewrite", request)?.rewrite(result) ?? result);
  }

  async function handleUpgrade(request, connection, head) {
    await applyRules(request, () => null);
    const serverSocket = new WebSocket(targetUrl + request.url);
    await once(serverSocket, "open");
    if (connection.destroyed) serverSocket.terminate();
    connection.on("close", () => serverSocket.terminate());
    socketServer.handleUpgrade(request, connection, head, (phoneSocket) => {
      relayMessages(phoneSocket, serverSocket, () => false);
      relayMessages(serverSocket, phoneSocket, () => findRule("mute", request) !== undefined);
    });
  }

  const server = http.createServer({ requestTimeout: 0 });
  server.on("connection", (connection) => connections.add(connection.on("error", () => {})));
  server.on("request", (request, response) => {
    handleRequest(request, response).catch(() => request.socket.destroy());
  });
  server.on("upgrade", (request, connection, head) => {
    handleUpgrade(request, connection, head).catch(() => connection.destroy());
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), "listening");

  function closeConnections() {
    connections.forEach((connection) => connection.destroy());
    connections.clear();
    heldRequestIds.clear();
  }

  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,
    heldRequestIds,
    closeConnections,
    countRequests: (route) =>
      requestLog.filter((request) => matchesRule({ route }, request)).length,
    getLastServerTimeMs: () => lastServerTimeMs,
    clearRequestLog: () => requestLog.splice(0),
    countOpenSockets: () => socketServer.clients.size,
    sendToSockets: (text) => socketServer.clients.forEach((socket) => socket.send(text)),

    /** The requests fail to connect, and never reach the server. */
    dropRequests: (route) => addRule({ kind: "drop", route }),

    /**
     * The server handles the requests, but its responses wait until the fault is removed.
     * `token` limits the fault to one session.
     */
    holdResponses(route, { token } = {}) {
      let release;
      const releasePromise = new Promise((resolve) => (release = resolve));
      const removeRule = addRule({ kind: "hold", route, token, releasePromise });
      return () => {
        removeRule();
        release();
      };
    },

    /** `rewrite` maps the server's `{status, headers, body}` to what the phone receives. */
    rewriteResponses: (route, rewrite) => addRule({ kind: "rewrite", route, rewrite }),

    /** Makes the open sockets half-open: they stay connected and deliver nothing. */
    muteSockets: () => addRule({ kind: "mute" }),

    async stop() {
      server.close();
      closeConnections();
      await once(server, "close");
    },
  };
}
