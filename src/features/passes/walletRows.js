import { getPassAvailability } from "./displayState";

/** @typedef {"all" | "active" | "used" | "revoked"} WalletFilter */

const RULES_BY_AVAILABILITY = {
  usable: { rank: 0, filter: "active" },
  regularHours: { rank: 1, filter: "active" },
  notYetValid: { rank: 2, filter: "active" },
  used: { rank: 3, filter: "used" },
  revoked: { rank: 3, filter: "revoked" },
  expired: { rank: 3, filter: null },
};

/**
 * Returns the Wallet's list: each family's heading, then its passes. Usable passes come first
 * within a family, and families are ordered by their first pass.
 *
 * @param {import("@/lib/api/schema").Pass[]} passes
 * @param {WalletFilter} filter
 */
export function buildWalletRows(passes, filter, nowMs) {
  const getRule = (row) => RULES_BY_AVAILABILITY[row.availability];
  const passRows = passes
    .map((pass) => ({ key: pass.id, pass, availability: getPassAvailability(pass, nowMs) }))
    .filter((row) => filter === "all" || getRule(row).filter === filter)
    .sort((first, second) => getRule(first).rank - getRule(second).rank);

  const rowsByFamilyId = new Map();
  for (const row of passRows) {
    const { family } = row.pass;
    if (!rowsByFamilyId.has(family.id)) rowsByFamilyId.set(family.id, [{ key: family.id, family }]);
    rowsByFamilyId.get(family.id).push(row);
  }
  return [...rowsByFamilyId.values()].flat();
}
