import { buildPass } from "../../../test/support/factories";
import { fc } from "../../../test/support/fastCheck";
import { createPassMerger } from "./passMerger";

const ACTIVE_PASS = buildPass();
const REVOKED_PASS = { ...ACTIVE_PASS, state: "revoked" };
const OTHER_PASS = buildPass();

let merger;

beforeEach(() => {
  merger = createPassMerger();
});

test("an unchanged response returns the same array, so a poll causes no render", () => {
  const passes = [ACTIVE_PASS];
  const copy = { ...ACTIVE_PASS };

  expect(merger.mergeList(passes, [copy], merger.takeSequence())).toBe(passes);
  expect(merger.mergePass(passes, copy.id, copy, merger.takeSequence())).toBe(passes);
});

test("a list keeps the identity of its unchanged passes, and drops the absent ones", () => {
  const merged = merger.mergeList(
    [ACTIVE_PASS, OTHER_PASS],
    [{ ...OTHER_PASS }],
    merger.takeSequence(),
  );

  expect(merged).toHaveLength(1);
  expect(merged[0]).toBe(OTHER_PASS);
});

test.each([
  ["an acceptance", [], ACTIVE_PASS],
  ["a revocation", [ACTIVE_PASS], REVOKED_PASS],
  ["a removal", [ACTIVE_PASS], null],
])("a list that was requested before %s does not undo it", (_, earlierPasses, changedPass) => {
  const listSequence = merger.takeSequence();
  const passes = merger.mergePass(
    earlierPasses,
    ACTIVE_PASS.id,
    changedPass,
    merger.takeSequence(),
  );

  expect(merger.mergeList(passes, earlierPasses, listSequence)).toEqual(
    [changedPass].filter(Boolean),
  );
});

test("a request that starts after a pass has ended can still correct it", () => {
  const passes = merger.mergePass(
    [ACTIVE_PASS],
    ACTIVE_PASS.id,
    REVOKED_PASS,
    merger.takeSequence(),
  );

  expect(merger.mergeList(passes, [ACTIVE_PASS], merger.takeSequence())).toEqual([ACTIVE_PASS]);
});

describe("overlapping requests, whose responses arrive in any order", () => {
  const requestLists = fc.array(
    fc.record({ isList: fc.boolean(), arrivalRank: fc.nat(), isRevoked: fc.boolean() }),
    { minLength: 1 },
  );

  /** Returns the merged pass after each response. */
  function mergeResponses(requests, buildResponse) {
    const { takeSequence, mergeList, mergePass } = createPassMerger();
    let passes = [ACTIVE_PASS];
    return requests
      .map((request, index) => ({
        ...request,
        pass: buildResponse(request, index),
        sequence: takeSequence(),
      }))
      .sort((first, second) => first.arrivalRank - second.arrivalRank)
      .map(({ isList, pass, sequence }) => {
        passes = isList
          ? mergeList(passes, [pass], sequence)
          : mergePass(passes, pass.id, pass, sequence);
        return passes[0];
      });
  }

  test("end with the response to the latest request", () => {
    fc.assert(
      fc.property(requestLists, (requests) => {
        const results = mergeResponses(requests, (_, index) => ({
          ...ACTIVE_PASS,
          rotationEpoch: index,
        }));
        expect(results.at(-1).rotationEpoch).toBe(requests.length - 1);
      }),
    );
  });

  test("never reactivate a revoked pass, in whatever order the server handled them", () => {
    fc.assert(
      fc.property(requestLists, (requests) => {
        const results = mergeResponses(requests, ({ isRevoked }) =>
          isRevoked ? REVOKED_PASS : ACTIVE_PASS,
        );
        expect(results.map(({ state }) => state).join()).not.toContain("revoked,active");
      }),
    );
  });
});
