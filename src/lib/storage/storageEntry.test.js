import AsyncStorage from "@react-native-async-storage/async-storage";

import { asyncStorage } from "../../../test/fakes/storage";
import { fc } from "../../../test/support/fastCheck";
import { createStorageEntry } from "./storageEntry";

function createEntry(isValid = () => true) {
  const reportError = jest.fn();
  const entry = createStorageEntry({ storage: AsyncStorage, key: "example", isValid, reportError });
  return { entry, reportError };
}

test("reads back any JSON value", async () => {
  const { entry } = createEntry();

  await fc.assert(
    fc.asyncProperty(fc.json(), async (json) => {
      expect(await entry.write(JSON.parse(json))).toBe(true);
      expect(await entry.read()).toEqual(JSON.parse(json));
    }),
  );
});

test("reads a removed value as null, without a report", async () => {
  const { entry, reportError } = createEntry();
  await entry.write("value");

  await entry.remove();

  expect(await entry.read()).toBeNull();
  expect(reportError).not.toHaveBeenCalled();
});

test("reads corrupt text and invalid data as null", async () => {
  const { entry } = createEntry(({ kind }) => kind === "expected");
  const invalidEntries = fc.jsonValue().map((data) => JSON.stringify({ version: 1, data }));

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json(), invalidEntries), async (text) => {
      asyncStorage.items.set("example", text);
      expect(await entry.read()).toBeNull();
    }),
  );
});

test("reads an unknown format version as null", async () => {
  asyncStorage.items.set("example", '{"version":999,"data":"value"}');

  expect(await createEntry().entry.read()).toBeNull();
});

test("reports a failing storage, and never rejects", async () => {
  const { entry, reportError } = createEntry();
  Object.assign(asyncStorage, { canRead: false, canWrite: false });

  expect(await entry.read()).toBeNull();
  expect(await entry.write("value")).toBe(false);
  await entry.remove();

  expect(reportError.mock.calls.map(([error]) => error.message)).toEqual([
    "storage read failed: key=example cause=Error",
    "storage write failed: key=example cause=Error",
    "storage remove failed: key=example cause=Error",
  ]);
});
