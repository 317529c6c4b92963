import { PRODUCTS } from "../../../config/products";
import { getItemCategory, getItemEmoji } from "../../../utils/itemCategory";

test("the catalogue has at least 600 products", () => {
  expect(PRODUCTS.length).toBeGreaterThanOrEqual(600);
});

test("every catalogue name resolves to its own category", () => {
  const misclassifiedNames = PRODUCTS.flatMap(({ category, names }) =>
    [...names.en, ...names.es].filter((name) => getItemCategory(name) !== category),
  );

  expect(misclassifiedNames).toEqual([]);
});

test.each([
  ["2 lbs de plátanos", "produce"],
  ["Eggs, 1 dozen", "dairy"],
  ["½ cup oats", "pantry"],
  ["2% milk", "dairy"],
])("ignores the quantity in %s", (text, expectedCategory) => {
  expect(getItemCategory(text)).toBe(expectedCategory);
});

test.each([
  ["STRAWBERRY", "produce"],
  ["limon", "produce"],
  ["nuez", "snacks"],
  ["panes", "bakery"],
])("ignores case, accents and number in %s", (text, expectedCategory) => {
  expect(getItemCategory(text)).toBe(expectedCategory);
});

test.each([
  ["peanut butter", "pantry"],
  ["chicken broth", "pantry"],
  ["peanut butter cookies", "snacks"],
  ["garlic bread", "bakery"],
  ["pan de ajo", "bakery"],
  ["helado de fresa", "frozen"],
  ["helado de chocolate", "frozen"],
  ["chocolate ice cream", "frozen"],
])("classifies the compound %s by its head noun", (text, expectedCategory) => {
  expect(getItemCategory(text)).toBe(expectedCategory);
});

test.each([
  ["tuna in water", "pantry"],
  ["cheese for tacos", "dairy"],
  ["lemons (for the fish)", "produce"],
])("ignores the complement in %s", (text, expectedCategory) => {
  expect(getItemCategory(text)).toBe(expectedCategory);
});

test.each([
  ["frozen spinach", "frozen"],
  ["1 lata de tomates", "pantry"],
  ["dried basil", "baking"],
  ["ground pork", "meat"],
])("applies the modifier in %s", (text, expectedCategory) => {
  expect(getItemCategory(text)).toBe(expectedCategory);
});

test.each([
  ["brocoli", "produce"],
  ["mozarella", "dairy"],
  ["2 lbs chikcen", "meat"],
])("tolerates the typo in %s", (text, expectedCategory) => {
  expect(getItemCategory(text)).toBe(expectedCategory);
});

test.each(["that blue thing", "paper", "", "🎉", "constructor"])(
  "classifies %j as other",
  (text) => {
    expect(getItemCategory(text)).toBe("other");
  },
);

test("returns the product's emoji", () => {
  expect(getItemEmoji("3 aguacates")).toBe(":avocado:");
});

test("returns a neutral emoji for an unknown product", () => {
  expect(getItemEmoji("that blue thing")).toBe(":shopping-bags:");
});
