import { createFakeState } from "./fakeState";

/** `payloads` lists every QR encoding, in order. */
export const qrEncoder = createFakeState(() => ({ payloads: [], error: null }));

jest.doMock("react-native-qrcode-svg/src/genMatrix", () => {
  const encodeMatrix = jest.requireActual("react-native-qrcode-svg/src/genMatrix").default;
  return (payload, errorCorrectionLevel) => {
    if (qrEncoder.error) throw qrEncoder.error;
    qrEncoder.payloads.push(payload);
    return encodeMatrix(payload, errorCorrectionLevel);
  };
});

jest.doMock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
