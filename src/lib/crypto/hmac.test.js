import { createHmac } from "node:crypto";

import { fc } from "../../../test/support/fastCheck";
import { decodeHex, encodeHex } from "./hex";
import { computeHmacSha256 } from "./hmac";

test.each([0, 32, 63, 64, 65, 200])("matches node:crypto for a key of %i bytes", async (length) => {
  const keys = fc.uint8Array({ minLength: length, maxLength: length });
  const messages = fc.uint8Array({ maxLength: 200, size: "max" });

  await fc.assert(
    fc.asyncProperty(keys, messages, async (key, message) => {
      const expectedHex = createHmac("sha256", key).update(message).digest("hex");
      expect(encodeHex(await computeHmacSha256(key, message))).toBe(expectedHex);
    }),
    { numRuns: 30 },
  );
});

test("decodeHex reverses encodeHex", () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 1 }), (bytes) => {
      expect(decodeHex(encodeHex(bytes))).toEqual(bytes);
    }),
  );
});
