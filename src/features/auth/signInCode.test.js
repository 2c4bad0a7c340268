import { fc } from "../../../test/support/fastCheck";
import { updateCodeInput } from "./signInCode";

test.each([
  ["a spaced code", "", "012 345", "012345"],
  [
    "a message with other numbers",
    "",
    "3:05 PM: 012345 is your code. It lasts 10 minutes.",
    "012345",
  ],
  ["Arabic-Indic digits", "", "٠١٢٣٤٥", "012345"],
  ["a backspace", "012345", "01234", "01234"],
  ["a digit after a complete code", "012345", "0123459", "9"],
  ["a space after a complete code", "012345", "012345 ", "012345"],
])("reads %s", (_, previousCode, text, expectedCode) => {
  expect(updateCodeInput(previousCode, text)).toBe(expectedCode);
});

const codes = fc.stringMatching(/^\d{6}$/);

test("a code typed digit by digit replaces a rejected one", () => {
  fc.assert(
    fc.property(codes, codes, (rejectedCode, code) => {
      const typeDigit = (value, digit) => updateCodeInput(value, value + digit);
      expect([...code].reduce(typeDigit, rejectedCode)).toBe(code);
    }),
  );
});

test("a code that is pasted or autofilled replaces the digits already typed", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,6}$/), codes, (typedDigits, code) => {
      expect(updateCodeInput(typedDigits, typedDigits + code)).toBe(code);
      expect(updateCodeInput(typedDigits, code)).toBe(code);
    }),
  );
});

test("any text gives at most six ASCII digits", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (text) => {
      expect(updateCodeInput("", text)).toMatch(/^[0-9]{0,6}$/);
    }),
  );
});
