import { decodeHex, encodeHex } from "@/lib/crypto/hex";
import { computeHmacSha256 } from "@/lib/crypto/hmac";
import { SECOND_MS } from "@/lib/time/durations";

export const QR_WINDOW_SECONDS = 30;
const SIGNATURE_LENGTH = 16;

export function getWindowIndex(nowMs) {
  return Math.floor(nowMs / SECOND_MS / QR_WINDOW_SECONDS);
}

/** Counts down from QR_WINDOW_SECONDS to 1. */
export function getSecondsLeftInWindow(nowMs) {
  return QR_WINDOW_SECONDS - (Math.floor(nowMs / SECOND_MS) % QR_WINDOW_SECONDS);
}

/** Returns the JSON text that the QR encodes. `secret` is in hex. */
export async function buildQrPayload({ passId, delegateId, secret, windowIndex }) {
  const message = new TextEncoder().encode(`${passId}|${windowIndex}`);
  const signature = encodeHex(await computeHmacSha256(decodeHex(secret), message));
  return JSON.stringify({
    p: passId,
    d: delegateId,
    w: windowIndex,
    h: signature.slice(0, SIGNATURE_LENGTH),
  });
}
