const HANDSHAKE_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Exponential backoff. The jitter spreads the reconnections that follow a server restart.
 *
 * @param {number} failureCount Consecutive failures before this one.
 * @param {number} jitter In the range [0, 1).
 */
export function getReconnectDelayMs(failureCount, jitter) {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return (backoffMs * (1 + jitter)) / 2;
}

function parseMessage(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Keeps an authenticated socket to GET /events open until the returned function is called. */
export function openEventSocket({ baseUrl, getToken, onReady, onEvent, onSessionEnd }) {
  const url = `${baseUrl.replace(/^http/, "ws").replace(/\/$/, "")}/events`;
  let socket;
  let timerId;
  let failureCount = 0;

  function connectSocket() {
    socket = new WebSocket(url);
    timerId = setTimeout(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token: getToken() }));
    socket.onmessage = (message) => handleMessage(parseMessage(message.data));
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (code === SESSION_ENDED_CLOSE_CODE) onSessionEnd();
    };
  }

  function handleMessage(message) {
    if (!message?.type) {
      // The message may have been an event, and the reconnection ends in a refetch.
      scheduleReconnect();
    } else if (message.type === "ready") {
      clearTimeout(timerId);
      failureCount = 0;
      onReady();
    } else {
      onEvent(message);
    }
  }

  function scheduleReconnect() {
    closeSocket();
    timerId = setTimeout(connectSocket, getReconnectDelayMs(failureCount, Math.random()));
    failureCount += 1;
  }

  function closeSocket() {
    clearTimeout(timerId);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  connectSocket();
  return closeSocket;
}
