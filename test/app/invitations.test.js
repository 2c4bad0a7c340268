import { screen } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/lib/api/apiClient";

import { advanceTime, backend, launchApp, proxy, waitUntil } from "../support/app";
import { enableAirplaneMode, openLink } from "../support/phone";
import { createInvitedAccount } from "../support/scenario";
import {
  doubleTapButton,
  getButton,
  getPassCard,
  pressButton,
  queryHeading,
  queryReadyBadge,
} from "../support/screen";

let family, delegate, invitation, pass;

beforeEach(async () => {
  ({ family, delegate, invitation, pass } = await createInvitedAccount());
  await launchApp();
});

describe("an open invitation", () => {
  beforeEach(() => openLink(invitation.url));

  test("shows the parent, the child, the school, the type, the validity and 'Bring photo ID'", () => {
    const texts = ["Mia T.", "Cedar Hill School", "Blue · Standing", "No end date"];

    for (const text of [/^Elena Torres/, ...texts, /^Bring photo ID/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("is accepted once by a double tap, and is then ready without signal", async () => {
    await doubleTapButton("Accept");

    expect(proxy.countRequests(/\/accept$/)).toBe(1);
    expect(queryReadyBadge()).toBeOnTheScreen();
  });

  test("is declined after a confirmation, which the parent sees", async () => {
    await pressButton("Decline");
    await pressButton("Yes, decline");

    expect(queryHeading("No passes yet.")).toBeOnTheScreen();
    expect(await family.parent.listPasses()).toMatchObject([{ revocationReason: "declined" }]);
  });

  test("cannot be answered offline, and gives the reason", async () => {
    await enableAirplaneMode();

    expect(getButton("Accept")).toBeDisabled();
    expect(getButton("Decline")).toBeDisabled();
    expect(screen.getByText("You're offline. Connect to accept this pass.")).toBeOnTheScreen();
  });

  test("that the parent revokes before Accept says 'Revoked by parent'", async () => {
    await family.parent.revokePass(pass.id);

    await pressButton("Accept");

    expect(queryHeading(/^Revoked by parent/)).toBeOnTheScreen();
  });

  test("whose acceptance loses its response still ends in the Wallet with the pass", async () => {
    const removeFault = proxy.holdResponses(/\/accept$/);
    await pressButton("Accept");
    await advanceTime(REQUEST_TIMEOUT_MS);

    removeFault();
    await pressButton("Accept");
    expect(queryHeading(/^Already accepted/)).toBeOnTheScreen();
    await pressButton("Go to Wallet");

    expect(getPassCard()).toHaveAccessibleName(/Active/);
  });
});

test("a link that was already accepted says so", async () => {
  await delegate.acceptInvitation(invitation.token);

  await openLink(invitation.url);

  expect(queryHeading(/^Already accepted/)).toBeOnTheScreen();
});

test("a link opened offline loads by itself once the phone reconnects", async () => {
  const disableAirplaneMode = await enableAirplaneMode();
  await openLink(invitation.url);
  expect(queryHeading("This invitation didn't load")).toBeOnTheScreen();

  await disableAirplaneMode();
  await advanceTime(5_000);

  expect(getButton("Accept")).toBeEnabled();
});

test("the Wallet lists an invitation sent by SMS until it is answered", async () => {
  expect(screen.queryByText("From Elena Torres")).not.toBeOnTheScreen();

  await backend.createInvitation(family, delegate.phone, { sentVia: "sms", type: "red" });
  await waitUntil(() => getButton(/From Elena Torres/));
  await pressButton(/From Elena Torres/);
  await pressButton("Accept");

  expect(getPassCard()).toHaveAccessibleName(/Red · Single use/);
  expect(screen.queryByText("From Elena Torres")).not.toBeOnTheScreen();
});
