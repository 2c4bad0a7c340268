import { fc } from "../../../test/support/fastCheck";
import { mergeFirstPage } from "./pickupPages";

const PAGE_SIZE = 3;

/** The newest `count` of `totalCount` pickups, whose ids count up from 1. */
function buildPage(totalCount, count) {
  const length = Math.min(count, totalCount);
  const pickups = Array.from({ length }, (_, index) => ({ id: totalCount - index }));
  return { pickups, nextCursor: length < totalCount ? `after-${pickups.at(-1).id}` : null };
}

test("a refresh keeps the older pages that are loaded", () => {
  expect(mergeFirstPage(buildPage(10, 6), buildPage(11, PAGE_SIZE))).toEqual(buildPage(11, 7));
});

test("a refresh never leaves a gap, a duplicate or a wrong cursor", () => {
  fc.assert(
    fc.property(
      fc.nat(12),
      fc.integer({ min: 1, max: 4 }),
      fc.nat(5),
      (oldCount, pageCount, newCount) => {
        const totalCount = oldCount + newCount;
        const loaded = buildPage(oldCount, pageCount * PAGE_SIZE);
        const merged = mergeFirstPage(loaded, buildPage(totalCount, PAGE_SIZE));
        expect(merged).toEqual(buildPage(totalCount, Math.max(merged.pickups.length, PAGE_SIZE)));
      },
    ),
  );
});
