import { getTranslator } from "../../locales";
import en from "../../locales/en";
import es from "../../locales/es";

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      new Set(text.match(/%\{(?!count\})\w+\}/g)),
    ]),
  );
}

test("English and Spanish have the same keys and placeholders", () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test.each([
  ["en", "A message holds 1,000 characters. Remove 12,500 to send it."],
  ["es", "En un mensaje caben 1,000 caracteres. Quita 12,500 para enviarlo."],
])("groups the digits of a number in %s", (language, expectedText) => {
  const t = getTranslator(language);

  expect(t("chat.composer.tooLong", { limit: 1000, count: 12500 })).toBe(expectedText);
});

test("each error code is translated by one subject", () => {
  const codes = Object.values(en).flatMap((subject) => Object.keys(subject.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
