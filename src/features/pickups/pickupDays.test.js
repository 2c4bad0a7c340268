import { buildPickup } from "../../../test/support/factories";
import { groupPickupsByDay } from "./pickupDays";

test("groups pickups by the school's date, newest first", () => {
  const [evening, morning, previousNight] = [
    "2027-01-12T19:30:00-06:00",
    "2027-01-12T08:00:00-06:00",
    "2027-01-11T23:00:00-06:00",
  ].map((at) => buildPickup({ at }));

  expect(groupPickupsByDay([evening, morning, previousNight])).toEqual([
    { key: "2027-01-12", data: [evening, morning] },
    { key: "2027-01-11", data: [previousNight] },
  ]);
});
