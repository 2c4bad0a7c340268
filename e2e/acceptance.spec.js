import { OKAFOR_FAMILY } from "../dev/demo/demoData";
import { expect, test } from "./support/fixtures";

const QR_WINDOW_MS = 30_000;

test("acceptance check 1: a new number reaches the Selfie screen, then the empty Wallet", async ({
  app,
  backend,
  page,
}) => {
  await page.goto("/");

  await app.signIn(await backend.allocatePhone());
  await expect(app.getHeading("selfie.title")).toBeVisible();
  await app.submitSelfie();

  await expect(page.getByText("No passes yet.")).toBeVisible();
  await expect(page.getByText("Ask a parent to send you one.")).toBeVisible();
  await expect(app.getButton("addPass.paste")).toBeVisible();
});

test("acceptance check 3: an accepted blue pass is Active under its family", async ({
  app,
  backend,
  delegate,
  family,
}) => {
  const { invitation } = await backend.createInvitation(family, delegate.phone, { type: "blue" });
  await app.openWallet(delegate);

  await app.openInvitation(invitation);
  await app.getButton("accept.accept").click();

  await expect(app.getHeading("wallet.family", { name: "Elena Torres" })).toBeVisible();
  await expect(app.getPassCard("Mia T.")).toContainText("Blue");
  await expect(app.getPassCard("Mia T.")).toContainText("Active");
});

test("acceptance check 7: passes from two families form two groups", async ({
  app,
  backend,
  delegate,
  family,
  page,
  school,
}) => {
  await backend.createPass(family, delegate);
  await backend.createPass(await backend.createFamily(school, OKAFOR_FAMILY), delegate);

  await app.openWallet(delegate);

  const headings = page.getByRole("heading", { name: "'s family" });
  const cards = page.getByRole("button", { name: school.name });
  await expect(headings.or(cards)).toContainText([
    "Daniel Okafor's family",
    "Ada O.",
    "Elena Torres's family",
    "Mia T.",
  ]);
});

test.describe("with an active blue pass", () => {
  let pass;

  test.beforeEach(async ({ backend, delegate, family }) => {
    pass = await backend.createPass(family, delegate, { type: "blue" });
  });

  test("acceptance check 4: after 30 s the QR changes and the countdown restarts", async ({
    app,
    delegate,
    page,
  }) => {
    await page.clock.install();
    await app.openWallet(delegate);
    await app.getPassCard("Mia T.").click();
    const { w: initialWindowIndex } = JSON.parse(await app.readQr());
    // A response would correct the advanced clock back to the server's time.
    await page.context().setOffline(true);
    const windowIndex = initialWindowIndex + 2;

    await page.clock.pauseAt((windowIndex + 0.9) * QR_WINDOW_MS);
    await expect.poll(async () => JSON.parse(await app.readQr()).w).toBe(windowIndex);
    await expect(app.countdown).toHaveText(/^[1-5]$/);

    await page.clock.runFor(0.2 * QR_WINDOW_MS);
    await expect.poll(async () => JSON.parse(await app.readQr()).w).toBe(windowIndex + 1);
    await expect(app.countdown).toHaveText(/^2[5-9]$/);
  });

  test("acceptance check 6: revoking an open pass shows Revoked and removes the QR", async ({
    app,
    delegate,
    family,
  }) => {
    await app.openWallet(delegate);
    await app.getPassCard("Mia T.").click();
    await expect(app.qrCode).toBeVisible();

    await family.parent.revokePass(pass.id);

    await expect(app.getHeading("status.revoked")).toBeVisible();
    await expect(app.qrCode).toBeHidden();
    await app.getButton("common.back").click();
    await expect(app.getPassCard("Mia T.")).toContainText("Revoked");
  });

  test("acceptance check 11: offline, the banner shows and staff accept the QR", async ({
    app,
    delegate,
    page,
    school,
  }) => {
    await app.openWallet(delegate);
    await expect(page.getByText("Ready without signal")).toBeVisible();

    await page.context().setOffline(true);

    await expect(page.getByText("Offline – pass status last checked")).toBeVisible();
    await app.getPassCard("Mia T.").click();
    expect(await school.staff.scanQr(await app.readQr())).toMatchObject({ pass: { id: pass.id } });
  });
});
