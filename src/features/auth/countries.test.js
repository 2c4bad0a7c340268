import { getCountry, searchCountries } from "./countries";

test("a country has its translated name, its prefix and its flag", () => {
  expect(getCountry("MX", "es")).toEqual({ code: "MX", name: "México", prefix: "+52", flag: "🇲🇽" });
});

test.each([
  [" MEXICO ", "es"],
  ["méx", "en"],
  ["mx", "en"],
  ["52", "en"],
  ["+52", "en"],
  ["0052", "en"],
])("the query %j finds Mexico in %s", (query, language) => {
  expect(searchCountries(query, language).map(({ code }) => code)).toEqual(["MX"]);
});

test("names that start with the query come before names that contain it", () => {
  expect(searchCountries("gua", "en").map(({ code }) => code)).toEqual([
    "GP",
    "GU",
    "GT",
    "AG",
    "NI",
    "PY",
    "UY",
  ]);
});
