import { expect, test } from "./support/fixtures";

test("formats the number as typed, for the country found by search", async ({ app, page }) => {
  const phoneField = page.getByRole("textbox", { name: app.t("signIn.phoneLabel") });
  await page.goto("/");

  await page.getByRole("button", { name: "Country: United States" }).click();
  await page.getByLabel(app.t("signIn.countrySearch")).fill("Spain");
  await app.sheet.getByText("Spain").click();
  await expect(app.sheet).toBeHidden();
  await phoneField.pressSequentially("612345678");

  await expect(
    app.getButton("signIn.countryButton", { name: "Spain", prefix: "+34" }),
  ).toBeVisible();
  await expect(phoneField).toHaveValue("612 34 56 78");
});

test("the Wallet stays blocked after a restart without a selfie", async ({
  app,
  backend,
  page,
}) => {
  await page.goto("/");
  await app.signIn(await backend.allocatePhone());
  await expect(app.getHeading("selfie.title")).toBeVisible();

  await page.goto("/");

  await expect(app.getHeading("selfie.title")).toBeVisible();
  await expect(app.getHeading("wallet.title")).toBeHidden();
});
