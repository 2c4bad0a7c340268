import { getZonedTime } from "@/lib/time/zonedTime";

/**
 * Groups pickups, given newest first, by their date in each school's time zone.
 *
 * @returns {{key: string, data: import("@/lib/api/schema").Pickup[]}[]} SectionList sections.
 */
export function groupPickupsByDay(pickups) {
  const sectionsByDate = new Map();
  for (const pickup of pickups) {
    const { date } = getZonedTime(Date.parse(pickup.at), pickup.schoolTimezone);
    if (!sectionsByDate.has(date)) sectionsByDate.set(date, { key: date, data: [] });
    sectionsByDate.get(date).data.push(pickup);
  }
  return [...sectionsByDate.values()];
}
