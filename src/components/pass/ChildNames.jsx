import { AppText } from "@/components/common/AppText";
import { formatChildNames } from "@/features/passes/childNames";

const MAX_HEADING_LENGTH = 40;

/** The title of a pass or pickup in a list. A long list of names is set smaller. */
export function ChildNames({ record }) {
  const names = formatChildNames(record.children);

  return (
    <AppText variant={names.length > MAX_HEADING_LENGTH ? "label" : "heading"}>{names}</AppText>
  );
}
