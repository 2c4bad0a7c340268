import { qrSignatures } from "../../../server/internal/model/testdata/gate_rules.json";
import { fc } from "../../../test/support/fastCheck";
import { buildQrPayload, getSecondsLeftInWindow, getWindowIndex } from "./qrPayload";

test.each(qrSignatures)("signs like the server: $name", async (testCase) => {
  const { passId, windowIndex, expectedSignature } = testCase;

  expect(await buildQrPayload({ ...testCase, delegateId: "delegate-1" })).toBe(
    `{"p":"${passId}","d":"delegate-1","w":${windowIndex},"h":"${expectedSignature}"}`,
  );
});

test("a window lasts 30 s, and its countdown runs from 30 to 1", () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(29_999), (windowIndex, elapsedMs) => {
      const nowMs = windowIndex * 30_000 + elapsedMs;
      expect(getWindowIndex(nowMs)).toBe(windowIndex);
      expect(getSecondsLeftInWindow(nowMs)).toBe(Math.ceil((30_000 - elapsedMs) / 1_000));
    }),
  );
});
