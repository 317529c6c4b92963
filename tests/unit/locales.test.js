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

test("each error code is translated by one subject", () => {
  const codes = Object.values(en).flatMap((subject) => Object.keys(subject.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
