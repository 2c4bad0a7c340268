import { DAY_MS, MINUTE_MS } from "@/lib/time/durations";

import { NOW_MS } from "../../../test/support/factories";
import { fc } from "../../../test/support/fastCheck";
import { correctClockOffset } from "./clockOffset";

const exchanges = fc.record({
  trueOffsetMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
  previousErrorMs: fc.integer({ min: -2 * MINUTE_MS, max: 2 * MINUTE_MS }),
  requestDelayMs: fc.nat(MINUTE_MS),
  responseDelayMs: fc.nat(MINUTE_MS),
});

function measureErrorMs({ trueOffsetMs, previousErrorMs, requestDelayMs, responseDelayMs }) {
  const offsetMs = correctClockOffset(trueOffsetMs + previousErrorMs, {
    sentAtMs: NOW_MS - requestDelayMs,
    serverTimeMs: NOW_MS + trueOffsetMs,
    receivedAtMs: NOW_MS + responseDelayMs,
  });
  return Math.abs(offsetMs - trueOffsetMs);
}

test("one response brings the error within its round-trip time", () => {
  fc.assert(
    fc.property(exchanges, (exchange) => {
      const roundTripMs = exchange.requestDelayMs + exchange.responseDelayMs;
      expect(measureErrorMs(exchange)).toBeLessThanOrEqual(roundTripMs);
    }),
  );
});

test("no response increases the error, however slow it is", () => {
  fc.assert(
    fc.property(exchanges, (exchange) => {
      expect(measureErrorMs(exchange)).toBeLessThanOrEqual(Math.abs(exchange.previousErrorMs));
    }),
  );
});
