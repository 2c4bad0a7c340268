import fs from "node:fs";
import path from "node:path";

import en from "./locales/en.json";
import es from "./locales/es.json";

const SOURCE_DIRECTORY = path.resolve(__dirname, "..");
const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;
// The source spells every key as a whole string: an argument of t(), or a value in a table.
const KEY_PATTERNS = [
  /(?<=\bt\(\s*")[^"]+/g,
  new RegExp(`(?<=")(${Object.keys(en).join("|")})(\\.\\w+)+(?<!\\.jpg)(?=")`, "g"),
];

function flattenTexts(texts, keyPrefix = "") {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[keyPrefix + name, value]]
      : flattenTexts(value, `${keyPrefix}${name}.`),
  );
}

function findKeysInSource() {
  const keys = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .map((file) => fs.readFileSync(path.join(SOURCE_DIRECTORY, file), "utf8"))
    .flatMap((source) => KEY_PATTERNS.flatMap((pattern) => source.match(pattern) ?? []));
  return [...new Set(keys)];
}

function getPlaceholdersByKey(texts) {
  const getPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
  return Object.fromEntries(flattenTexts(texts).map(([key, text]) => [key, getPlaceholders(text)]));
}

function listKeys(texts) {
  return flattenTexts(texts)
    .map(([key]) => key)
    .sort();
}

const sourceKeys = findKeysInSource();
const translatedKeys = listKeys(en).map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ""));

test("Spanish and English have the same keys", () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

test("each key has the same placeholders in Spanish and English", () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test("every key in the source is translated", () => {
  expect(sourceKeys.filter((key) => !translatedKeys.includes(key))).toEqual([]);
});

test("every translated key is used in the source", () => {
  expect(translatedKeys.filter((key) => !sourceKeys.includes(key))).toEqual([]);
});

test("every plural has both forms", () => {
  const listPlurals = (suffix) =>
    listKeys(en)
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ""));

  expect(listPlurals("_one")).toEqual(listPlurals("_other"));
});

test.each(Object.entries({ en, es }))("no %s text is empty", (_language, texts) => {
  expect(flattenTexts(texts).filter(([, text]) => text.trim() === "")).toEqual([]);
});
