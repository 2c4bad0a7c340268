const OFFER_SCENES = {
  "invitation-loading": async ({ account, app, launchApp, network, loadingIndicator }) => {
    const { invitation } = await account.createInvitation({ type: "indigo" });
    await network.holdRequests(/invitations\//);
    await launchApp(`/invite/${invitation.token}`);
    await app.getHeading("accept.title").waitFor();
    return loadingIndicator;
  },
  "invitation-timeout": async ({ app, network }) => {
    await network.timeOutRequests();
    return app.getHeading("accept.loadFailed");
  },
  invitation: async ({ app, network, page }) => {
    await network.allowRequests();
    await page.reload();
    return app.getButton("accept.accept");
  },
  "invitation-decline": async ({ app }) => {
    await app.getButton("accept.decline").click();
    return app.sheet;
  },
  "invitation-offline": async ({ app, network, getText }) => {
    await app.getButton("common.cancel").click();
    await app.sheet.waitFor({ state: "detached" });
    await network.setOffline(true);
    return getText("accept.offline");
  },
  "invitation-busy": async ({ app, busyButton, network }) => {
    await network.setOffline(false);
    await network.holdRequests(/accept/);
    await app.getButton("accept.accept").click();
    return busyButton;
  },
  "invitation-accept-failed": async ({ network, getText }) => {
    await network.timeOutRequests();
    return getText("errors.timeout");
  },
};

const REFUSAL_SCENES = {
  "invitation-expired": async ({ account, backend, launchApp, getText }) => {
    const { invitation } = await account.createInvitation();
    await backend.expireInvitation(invitation.token);
    await launchApp(`/invite/${invitation.token}`);
    return getText("accept.advice.expired");
  },
  "invitation-already-accepted": async ({ account, app, getText }) => {
    const { invitation } = await account.createInvitation();
    await account.delegate.acceptInvitation(invitation.token);
    await app.openInvitation(invitation);
    return getText("accept.advice.alreadyAccepted");
  },
  "invitation-already-declined": async ({ account, app }) => {
    const { invitation } = await account.createInvitation();
    await account.delegate.api.post(`/invitations/${invitation.token}/decline`);
    await app.openInvitation(invitation);
    return app.getButton("common.goToWallet");
  },
  "invitation-revoked": async ({ account, app, getText }) => {
    const { invitation, pass } = await account.createInvitation();
    await account.parent.revokePass(pass.id);
    await app.openInvitation(invitation);
    return getText("gate.askForNewPass");
  },
  "invitation-wrong-number": async ({ account, app, backend, page }) => {
    const { invitation } = await account.createInvitation({ phone: await backend.allocatePhone() });
    await app.openInvitation(invitation);
    return page.getByText(account.delegate.phone.slice(-4));
  },
  "invitation-bad-link": async ({ app }) => {
    await app.openInvitation({ token: "truncated" });
    return app.getHeading("accept.notFoundTitle");
  },
};

export const INVITATION_SEQUENCES = [OFFER_SCENES, REFUSAL_SCENES];
