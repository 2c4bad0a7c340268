import { fireEvent, screen } from "@testing-library/react-native";
import { SectionList } from "react-native";

import { backend, launchApp, proxy, triggerEvent, waitUntil } from "../support/app";
import { setPhoneAndServerTime } from "../support/phone";
import { launchWithPass, recordPickup } from "../support/scenario";
import {
  getPassCard,
  openTab,
  pressButton,
  pullToRefresh,
  queryHeading,
  queryPassCards,
  selectOption,
} from "../support/screen";

const SERVER_PAGE_SIZE = 50;

let account;

beforeEach(async () => {
  account = await launchWithPass();
});

describe("the Wallet", () => {
  function listStatuses() {
    const getLabel = ({ props }) => props["aria-label"] ?? props.accessibilityLabel;
    return queryPassCards().map((card) => getLabel(card).match(/Active|Used|Revoked/)[0]);
  }

  test("lists the usable pass first, and each filter keeps its own passes", async () => {
    const { school, family, delegate, pass } = account;
    await backend.createPass(family, delegate);
    await recordPickup({
      school,
      pass: await backend.createPass(family, delegate, { type: "red" }),
    });
    await family.parent.revokePass(pass.id);
    await pullToRefresh();
    expect(listStatuses()).toEqual(["Active", expect.any(String), expect.any(String)]);

    for (const status of ["Active", "Used", "Revoked"]) {
      await selectOption(status);
      expect(listStatuses()).toEqual([status]);
    }
  });

  test("leads from an empty filter back to all passes", async () => {
    await selectOption("Used");
    expect(queryHeading("No used passes")).toBeOnTheScreen();

    await pressButton("Show all passes");

    expect(listStatuses()).toEqual(["Active"]);
  });

  test("shows the time of today's pickup on the card", async () => {
    setPhoneAndServerTime((await recordPickup(account)).at);

    await launchApp();

    expect(getPassCard()).toHaveAccessibleName(/Picked up \d+:\d\d/);
  });
});

describe("History", () => {
  function countListedPickups() {
    return screen.UNSAFE_getByType(SectionList).props.sections.flatMap(({ data }) => data).length;
  }

  function scrollToEnd() {
    return triggerEvent(() => fireEvent(screen.UNSAFE_getByType(SectionList), "endReached"));
  }

  test("shows a pickup that is recorded while it is open", async () => {
    await openTab("History");
    expect(queryHeading("No pickups yet")).toBeOnTheScreen();

    await recordPickup(account);

    await waitUntil(() => expect(screen.getByText("Mia T.")).toBeOnTheScreen());
    expect(screen.getByText(/Cedar Hill School/)).toBeOnTheScreen();
  });

  test("refreshes when it is pulled", async () => {
    await openTab("History");
    proxy.muteSockets();
    await recordPickup(account);

    await pullToRefresh();

    expect(countListedPickups()).toBe(1);
  });

  test("loads the next page at its end, with a retry when that fails", async () => {
    proxy.muteSockets();
    for (let count = 0; count <= SERVER_PAGE_SIZE; count++) await recordPickup(account, "failed");
    await openTab("History");
    expect(countListedPickups()).toBe(SERVER_PAGE_SIZE);

    const removeFault = proxy.dropRequests(/cursor=/);
    await scrollToEnd();
    removeFault();
    await pressButton("Try again");
    await scrollToEnd();

    expect(countListedPickups()).toBe(SERVER_PAGE_SIZE + 1);
    expect(proxy.countRequests(/cursor=/)).toBe(2);
  });
});
