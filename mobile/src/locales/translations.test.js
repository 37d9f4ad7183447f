import fs from "node:fs";
import path from "node:path";

import { translations } from ".";

const SOURCE_DIRECTORY = path.join(__dirname, "..");
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
// Matches t("a.b") and properties such as labelKey: "a.b".
const LITERAL_KEY_PATTERN = /(?:\bt\(\s*|(?:label|Label|title|message)Key: )"(\w+(?:\.\w+)+)"/g;

function flattenMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const messages = {
  en: new Map(flattenMessages(translations.en)),
  ar: new Map(flattenMessages(translations.ar)),
};

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, "");
}

function listBaseKeys(language) {
  return [...new Set([...messages[language].keys()].map(removePluralSuffix))];
}

function listKeysInSource() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js") && !fileName.endsWith(".test.js"))
    .flatMap((fileName) => {
      const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8");
      return [...source.matchAll(LITERAL_KEY_PATTERN)].map(([, key]) => ({ fileName, key }));
    });
}

function listPlaceholders(message = "") {
  return [...message.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
}

test("every key in the source has an English message", () => {
  const englishKeys = new Set(listBaseKeys("en"));

  expect(listKeysInSource().filter(({ key }) => !englishKeys.has(key))).toEqual([]);
});

test("English and Arabic have the same keys", () => {
  expect(listBaseKeys("ar").sort()).toEqual(listBaseKeys("en").sort());
});

test.each(["en", "ar"])("every plural message has all forms of %s", (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = [...messages.en.keys()]
    .filter((key) => key.endsWith("_other"))
    .flatMap((key) => pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`));

  expect(expectedKeys.filter((key) => !messages[language].has(key))).toEqual([]);
});

test("Arabic messages use only placeholders that the English message has", () => {
  const mismatchedEntries = [...messages.ar].filter(([key, message]) => {
    const englishMessage = messages.en.get(key.replace(PLURAL_SUFFIX_PATTERN, "_other"));
    const knownNames = ["count", ...listPlaceholders(englishMessage)];
    return listPlaceholders(message).some((name) => !knownNames.includes(name));
  });

  expect(mismatchedEntries).toEqual([]);
});
