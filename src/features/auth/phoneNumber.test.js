import { getCountries, getExampleNumber } from "libphonenumber-js/min";
import mobileExamples from "libphonenumber-js/mobile/examples";

import { fc } from "../../../test/support/fastCheck";
import { createPhoneInput, parsePhoneInput, updatePhoneInput } from "./phoneNumber";

const EXAMPLE_NUMBERS = getCountries().map((country) => getExampleNumber(country, mobileExamples));

function typeText(text, country = "US") {
  return [...text].reduce(
    (input, character) => updatePhoneInput(input, input.text + character),
    createPhoneInput(country),
  );
}

function pasteText(text, country = "US") {
  return updatePhoneInput(createPhoneInput(country), text);
}

describe.each([
  ["typed", typeText],
  ["pasted", pasteText],
])("%s", (_, enterText) => {
  test.each([
    ["US", "4155550132", "+14155550132"],
    ["US", "1-415-555-0132", "+14155550132"],
    ["US", "415.555.0132\n", "+14155550132"],
    ["US", "\u202a+1 (415) 555\u20110132\u202c", "+14155550132"],
    ["US", "４１５５５５０１３２", "+14155550132"],
    ["US", "011 52 222 123 4567", "+522221234567"],
    ["GB", "07400 123456", "+447400123456"],
    ["GB", "Mobile: +1 415 555 0132", "+14155550132"],
    ["ES", "+44 (0)7400 123456", "+447400123456"],
    ["ES", "0044 7400 123456", "+447400123456"],
    ["US", "415 555", null],
    ["US", "41555501321234", null],
    ["US", "call me", null],
  ])("in %s, %j is %s", (country, text, expectedPhone) => {
    expect(parsePhoneInput(enterText(text, country))).toBe(expectedPhone);
  });

  test("a mobile number of every country is read in its international and national forms", () => {
    for (const phone of EXAMPLE_NUMBERS) {
      expect(parsePhoneInput(enterText(phone.formatInternational()))).toBe(phone.number);
      expect(parsePhoneInput(enterText(phone.formatNational(), phone.country))).toBe(phone.number);
    }
  });

  test("any text gives an E.164 number or null", () => {
    const texts = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^\+?[\d ()-]{8,25}$/));

    fc.assert(
      fc.property(texts, (text) => {
        expect(String(parsePhoneInput(enterText(text)))).toMatch(/^(\+\d+|null)$/);
      }),
    );
  });
});

test("an international number selects its country", () => {
  expect(pasteText("+52 222 123 4567")).toEqual({ country: "MX", text: "222 123 4567" });
});

test("every backspace deletes one digit, also through punctuation", () => {
  let input = typeText("4155550132");
  expect(input.text).toBe("(415) 555-0132");

  for (let digitCount = 9; digitCount >= 0; digitCount--) {
    input = updatePhoneInput(input, input.text.slice(0, -1));
    expect(input.text.replace(/\D/g, "")).toBe("4155550132".slice(0, digitCount));
  }
});

test.each([null, "419"])("the region %j falls back to the United States", (regionCode) => {
  expect(createPhoneInput(regionCode).country).toBe("US");
});
