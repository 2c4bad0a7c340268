import { getNameErrorKey, normalizeName } from "./displayName";

test("line breaks and repeated spaces become single spaces", () => {
  expect(normalizeName(" Rosa\u00a0\n Álvarez\t")).toBe("Rosa Álvarez");
});

test("the length limit counts code points, as the server does", () => {
  expect(getNameErrorKey("𠮷".repeat(100))).toBeNull();
  expect(getNameErrorKey("𠮷".repeat(101))).toBe("settings.nameTooLong");
});
