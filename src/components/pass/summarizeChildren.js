import { formatChildNames } from "@/features/passes/childNames";

const MAX_GROUP_NAMES_LENGTH = 20;

/** The children's names for a button, or their number when a group's names are too long. */
export function summarizeChildren(children, t) {
  const names = formatChildNames(children);
  if (children.length === 1 || names.length <= MAX_GROUP_NAMES_LENGTH) return names;
  return t("gate.childCount", { childCount: children.length });
}
