/** @param {import("@/lib/api/schema").Child} child */
export function formatChildName({ firstName, lastInitial }) {
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}

/** Siblings share a last initial, so a group lists first names only. */
export function formatChildNames(children) {
  if (children.length === 1) return formatChildName(children[0]);
  return children.map((child) => child.firstName).join(", ");
}

export function getChildInitial({ firstName }) {
  const [firstCharacter] = firstName;
  return firstCharacter.toUpperCase();
}
