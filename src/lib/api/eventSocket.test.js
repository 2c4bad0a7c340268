import { fc } from "../../../test/support/fastCheck";
import { getReconnectDelayMs, openEventSocket } from "./eventSocket";

describe("getReconnectDelayMs", () => {
  test("doubles up to its limit", () => {
    const delaysMs = [0, 1, 2, 3, 4, 5, 6].map((count) => getReconnectDelayMs(count, 0.5));

    expect(delaysMs).toEqual([750, 1_500, 3_000, 6_000, 12_000, 22_500, 22_500]);
  });

  test("stays between 0.5 s and 30 s, and jitter always spreads it", () => {
    const jitters = fc.double({ min: 0.001, max: 0.999, noNaN: true });

    fc.assert(
      fc.property(fc.nat(), jitters, (failureCount, jitter) => {
        const minDelayMs = getReconnectDelayMs(failureCount, 0);
        expect(minDelayMs).toBeGreaterThanOrEqual(500);
        expect(getReconnectDelayMs(failureCount, jitter)).toBeGreaterThan(minDelayMs);
        expect(getReconnectDelayMs(failureCount, jitter)).toBeLessThan(30_000);
      }),
    );
  });
});

describe("openEventSocket", () => {
  let sockets, handlers, closeSocket;

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Math, "random").mockReturnValue(0);
    sockets = [];
    jest.spyOn(globalThis, "WebSocket").mockImplementation((url) => {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    });
    handlers = { onReady: jest.fn(), onEvent: jest.fn(), onSessionEnd: jest.fn() };
    closeSocket = openEventSocket({
      baseUrl: "https://hometime.example.com/",
      getToken: () => "token",
      ...handlers,
    });
  });

  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  function measureReconnectDelayMs(code = 1006) {
    const closedAtMs = Date.now();
    sockets.at(-1).onclose({ code });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAtMs;
  }

  test("sends the token in the first message, and not in the URL", () => {
    sockets[0].onopen();

    expect(sockets[0].url).toBe("wss://hometime.example.com/events");
    expect(sockets[0].send).toHaveBeenCalledWith('{"type":"auth","token":"token"}');
  });

  test("backs off until a connection becomes ready", () => {
    const delaysMs = [measureReconnectDelayMs(), measureReconnectDelayMs()];
    sockets.at(-1).onmessage({ data: '{"type":"ready"}' });

    expect([...delaysMs, measureReconnectDelayMs()]).toEqual([500, 1_000, 500]);
  });

  test("replaces a connection whose handshake takes 10 s", () => {
    jest.advanceTimersByTime(10_500);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
  });

  test("reports the end of the session only for close code 4401", () => {
    measureReconnectDelayMs(1013);
    expect(handlers.onSessionEnd).not.toHaveBeenCalled();

    measureReconnectDelayMs(4401);

    expect(handlers.onSessionEnd).toHaveBeenCalledTimes(1);
  });

  test("does not reconnect after it is closed during a backoff", () => {
    sockets[0].onclose({ code: 1006 });

    closeSocket();

    expect(jest.getTimerCount()).toBe(0);
  });
});
