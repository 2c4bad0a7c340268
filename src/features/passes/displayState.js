import { isOffHours } from "./schoolHours";

/**
 * @typedef {import("@/lib/api/schema").Pass} Pass
 * @typedef {"revoked" | "used" | "expired" | "notYetValid" | "regularHours" | "usable"} Availability
 * @typedef {Availability | "secretMissing"} DisplayState
 */

const ENDED_STATES = ["revoked", "used", "expired"];

export function isEndedState(state) {
  return ENDED_STATES.includes(state);
}

/** A secret fetched after a rotation can be newer than the cached pass. */
export function isSecretCurrent(pass, secret) {
  return secret !== undefined && secret.rotationEpoch >= pass.rotationEpoch;
}

/**
 * Whether the gate would accept `pass` at `nowMs`, whatever this phone has stored.
 *
 * @param {Pass} pass
 * @returns {Availability}
 */
export function getPassAvailability(pass, nowMs) {
  if (isEndedState(pass.state)) return pass.state;
  if (pass.validUntil && nowMs >= Date.parse(pass.validUntil)) return "expired";
  if (nowMs < Date.parse(pass.validFrom)) return "notYetValid";
  if (pass.type === "orange" && !isOffHours(pass.school, nowMs)) return "regularHours";
  return "usable";
}

/**
 * Only "usable" shows a QR.
 *
 * @param {Pass} pass
 * @param {import("./secrets.store").PassSecret | undefined} secret
 * @returns {DisplayState}
 */
export function getPassDisplayState(pass, nowMs, secret) {
  const availability = getPassAvailability(pass, nowMs);
  if (availability === "usable" && !isSecretCurrent(pass, secret)) return "secretMissing";
  return availability;
}
