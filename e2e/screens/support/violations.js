import { AxeBuilder } from "@axe-core/playwright";
import { KEYBOARD_ID } from "./Device";
import { findLayoutViolations } from "./findLayoutViolations";

const MIN_TARGET_SIZE = 48;
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

export function listLayoutViolations({ page, t }) {
  const options = {
    keyboardId: KEYBOARD_ID,
    minTargetSize: MIN_TARGET_SIZE,
    qrLabel: t("gate.qrLabel"),
  };
  return page.evaluate(findLayoutViolations, options);
}

export async function listAxeViolations({ page }) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and the default mode opens a second page for each run.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    // This rule asks for a tab stop in a browser. A phone's screen reader scrolls any scroll view.
    .disableRules("scrollable-region-focusable")
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}
