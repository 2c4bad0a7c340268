import { expect, test } from "./support/fixtures";

test("a new delegate signs in, accepts passes, picks up a child and loses a revoked pass", async ({
  app,
  backend,
  family,
  page,
  school,
}) => {
  const phone = await backend.allocatePhone();
  const red = await backend.createInvitation(family, phone, { type: "red" });
  const blue = await backend.createInvitation(family, phone, { type: "blue" });
  const receivedEvents = [];
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => receivedEvents.push(JSON.parse(payload))),
  );

  await test.step("signs in with the code from the SMS", async () => {
    await page.goto("/");
    await app.signIn(phone);
    await expect(app.getHeading("selfie.title")).toBeVisible();
  });

  await test.step("retakes the selfie, then confirms it", async () => {
    await app.takePhoto();
    await app.getButton("selfie.retake").click();
    await app.submitSelfie();
    await expect(app.getHeading("wallet.title")).toBeVisible();
  });

  await test.step("pastes the parent's message and accepts the red pass", async () => {
    await app.pasteLink(`Could you get Mia today? ${red.invitation.url} Thank you!`);
    await expect(app.getHeading("accept.sentYou")).toContainText("Elena Torres");
    await app.getButton("accept.accept").click();
    await expect(app.getHeading("wallet.family", { name: "Elena Torres" })).toBeVisible();
  });

  const pickup = await test.step("shows the QR, and staff scan it and release", async () => {
    await app.getPassCard("Mia T.").click();
    await expect(app.countdown).toBeVisible();
    return school.staff.recordPickup(await app.readQr());
  });

  await test.step("sees the confirmation, and the pass becomes Used", async () => {
    await expect(app.sheet).toContainText("Pickup confirmed");
    await expect
      .poll(() => receivedEvents)
      .toContainEqual(expect.objectContaining({ type: "pickup.recorded", pickupId: pickup.id }));
    await app.getButton("common.done").click();
    await app.getButton("common.back").click();
    await expect(app.getPassCard("Mia T.")).toContainText("Used");
  });

  await test.step("the delegate, the parent and the school see the pickup", async () => {
    await app.openTab("history.title");
    await expect(page.locator("body")).toMatchAriaSnapshot(`
      - heading "History"
      - text: /Mia T.* Maple Grove Elementary Red · Single use/
    `);
    expect(await family.parent.listPickups()).toMatchObject([{ id: pickup.id }]);
    expect(await school.staff.listPickups()).toMatchObject([{ id: pickup.id }]);
  });

  await test.step("opens the blue pass's link, accepts it and shows its QR", async () => {
    await app.openInvitation(blue.invitation);
    await app.getButton("accept.accept").click();
    await app.getPassCard("Mia T.").filter({ hasText: "Blue" }).click();
    expect(JSON.parse(await app.readQr())).toMatchObject({ p: blue.pass.id });
  });

  await test.step("the parent revokes it, and the QR disappears", async () => {
    await family.parent.revokePass(blue.pass.id);
    await expect(app.getHeading("status.revoked")).toBeVisible();
    await expect(app.qrCode).toBeHidden();
  });
});
