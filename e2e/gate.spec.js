import { OKAFOR_FAMILY } from "../dev/demo/demoData";
import { expect, test } from "./support/fixtures";

test.describe("with two passes at one school", () => {
  let miaPass;
  let groupPass;

  test.beforeEach(async ({ app, backend, delegate, family, school }) => {
    const okaforFamily = await backend.createFamily(school, OKAFOR_FAMILY);
    miaPass = await backend.createPass(family, delegate);
    groupPass = await backend.createPass(okaforFamily, delegate, { type: "indigo" });
    await app.openWallet(delegate);
  });

  test("launch to QR is one tap, the next child's QR one more", async ({ app, page }) => {
    await page.goto("/");

    await app.getPassCard("Mia T.").click();
    expect(JSON.parse(await app.readQr()).p).toBe(miaPass.id);

    await page.getByRole("button", { name: app.t("gate.alsoAtSchool") }).click();
    await expect.poll(async () => JSON.parse(await app.readQr()).p).toBe(groupPass.id);
  });

  test("the pickup confirmation leads to the next QR in one tap", async ({ app, school }) => {
    await app.getPassCard("Mia T.").click();
    await school.staff.recordPickup(await app.readQr());

    await app.getButton("pickupResult.nextPass", { names: "Ada, Kofi, Zuri" }).click();

    await expect.poll(async () => JSON.parse(await app.readQr()).p).toBe(groupPass.id);
  });

  test("staff accept an open pass's QR after the school rotates its secret", async ({
    app,
    school,
  }) => {
    await app.getPassCard("Mia T.").click();
    await expect(app.qrCode).toBeVisible();

    await school.administrator.rotateSecrets(miaPass.id);

    await expect(async () => school.staff.scanQr(await app.readQr())).toPass();
  });
});
