/**
 * Returns the offset to add to the device clock to get the server's time.
 *
 * The server read its clock between `sentAtMs` and `receivedAtMs` (device times), which bounds the
 * true offset. `offsetMs` moves only as far as those bounds require, so a slow response, or one
 * delivered after the app was suspended, cannot spoil an accurate offset.
 */
export function correctClockOffset(offsetMs, { serverTimeMs, sentAtMs, receivedAtMs }) {
  const minOffsetMs = serverTimeMs - receivedAtMs;
  const maxOffsetMs = serverTimeMs - sentAtMs;
  return Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
}
