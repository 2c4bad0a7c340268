import { expect, test } from "./support/fixtures";

test("a link opened while signed out survives sign-in and the selfie", async ({
  app,
  backend,
  family,
}) => {
  const phone = await backend.allocatePhone();
  const { invitation } = await backend.createInvitation(family, phone);

  await app.openInvitation(invitation);
  await app.signIn(phone);
  await app.submitSelfie();
  await app.getButton("accept.accept").click();

  await expect(app.getPassCard("Mia T.")).toContainText("Active");
});

test("an invitation sent by SMS appears in the open Wallet", async ({
  app,
  backend,
  delegate,
  family,
  page,
}) => {
  await app.openWallet(delegate);

  await backend.createInvitation(family, delegate.phone, { sentVia: "sms" });
  await page.getByRole("button", { name: "From Elena Torres" }).click();

  await expect(app.getButton("accept.accept")).toBeVisible();
});

test("declining adds no pass, and the parent sees it", async ({
  app,
  backend,
  delegate,
  family,
  page,
}) => {
  const { invitation } = await backend.createInvitation(family, delegate.phone);
  await app.openWallet(delegate);

  await app.openInvitation(invitation);
  await app.getButton("accept.decline").click();
  await app.getButton("accept.declineConfirm").click();

  await expect(page.getByText("No passes yet.")).toBeVisible();
  expect(await family.parent.listPasses()).toMatchObject([{ revocationReason: "declined" }]);
});
