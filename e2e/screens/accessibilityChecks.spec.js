// Proves that the checks in accessibility.spec.js can fail.

import { expect, test } from "./support/fixtures";
import { listAxeViolations, listLayoutViolations } from "./support/violations";

const MARKUP_BY_VIOLATION = {
  "overflows horizontally: Mia": '<div dir="auto" style="width: 900px">Mia</div>',
  "clipped text: Maximiliano": '<div dir="auto" style="width: 20px">Maximiliano</div>',
  "line break inside a word: Maximiliano":
    '<div dir="auto" style="width: 40px; word-wrap: break-word">Maximiliano</div>',
  "touch target under 48: Done": '<div role="button" style="height: 47px">Done</div>',
};

for (const [expectedViolation, markup] of Object.entries(MARKUP_BY_VIOLATION)) {
  test(`the layout check reports "${expectedViolation}"`, async ({ app, page }) => {
    await page.setContent(`<div id="root">${markup}</div>`);

    expect(await listLayoutViolations(app)).toEqual([expectedViolation]);
  });
}

test("the layout check reports a QR that needs scrolling", async ({ app, page }) => {
  const label = app.t("gate.qrLabel");
  await page.setContent(`<div id="root"><div aria-label="${label}" style="height: 200vh"></div>`);

  expect(await listLayoutViolations(app)).toEqual([`covered or off the screen: ${label}`]);
});

test("axe reports low contrast and a missing label", async ({ app, page }) => {
  await page.setContent('<p style="color: #ccc">Mia</p><input>');

  const ruleIds = (await listAxeViolations(app)).map((violation) => violation.split(":")[0]);

  expect(ruleIds).toEqual(expect.arrayContaining(["color-contrast", "label"]));
});
