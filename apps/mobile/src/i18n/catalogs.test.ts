import { flattenObject, omitBy } from "es-toolkit";
import { expect, it } from "vitest";
import { en } from "./en";
import { zh } from "./zh";

// Chinese has no singular plural form.
const englishMessages = omitBy(flattenObject(en), (_message, key) => key.endsWith("_one"));
const chineseMessages = flattenObject(zh);

function getPlaceholderNames(message: string) {
  return new Set(message.match(/(?<=\{\{)\w+/g));
}

it("has the same keys in both languages", () => {
  expect(Object.keys(chineseMessages).sort()).toEqual(Object.keys(englishMessages).sort());
});

it("has the same placeholders in both languages", () => {
  for (const [key, message] of Object.entries(englishMessages)) {
    expect(getPlaceholderNames(chineseMessages[key]), key).toEqual(getPlaceholderNames(message));
  }
});

it("has no straight quotes", () => {
  const messages = Object.values(flattenObject({ en, zh }));
  expect(messages.filter((message) => /['"]/.test(message))).toEqual([]);
});
