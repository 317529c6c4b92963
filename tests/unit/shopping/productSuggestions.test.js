import { suggestProducts } from "../../../utils/productSuggestions";

test("ranks a matching first word above a matching later word", () => {
  expect(suggestProducts("mil", "en").slice(0, 2)).toEqual(["Milk", "Oat milk"]);
});

test("completes Spanish names typed without accents", () => {
  expect(suggestProducts("platan", "es")[0]).toBe("Plátanos");
});

test("keeps the typed quantity", () => {
  expect(suggestProducts("2 lbs bana", "en")).toEqual(["2 lbs Bananas"]);
});

test("ranks history above the catalogue", () => {
  expect(suggestProducts("mil", "en", ["Milk, the blue one"])[0]).toBe("Milk, the blue one");
});

test("suggests a product once when it is also in the history", () => {
  expect(suggestProducts("bana", "en", ["bananas"])).toEqual(["bananas"]);
});

test("suggests only history for empty text", () => {
  expect(suggestProducts("", "en", ["Oat milk"])).toEqual(["Oat milk"]);
});
