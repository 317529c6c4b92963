import { parsePastedList } from "../../../utils/pastedList";

const getTexts = (text) => parsePastedList(text).items.map((item) => item.text);

const getHeadings = (text) =>
  parsePastedList(text)
    .items.filter((item) => item.isHeading)
    .map((item) => item.text);

const buildLines = (count) => Array.from({ length: count }, (_, index) => `- item ${index + 1}`);

test.each(["\n", "\r\n", "\r", "\u2028", "\u2029", "\u0085"])("splits lines at %j", (separator) => {
  expect(getTexts(["eggs", "- bread", "", "milk"].join(separator))).toEqual([
    "eggs",
    "bread",
    "milk",
  ]);
});

test.each([
  ["1. eggs", "eggs"],
  ["2) jam", "jam"],
  ["3.- pan", "pan"],
  ["4.tea", "tea"],
  ["5. 2 limes", "2 limes"],
  ["• rice", "rice"],
  ["-rice", "rice"],
  ["*rice", "rice"],
  ["▢ ½ cup oats", "½ cup oats"],
  ["▢1 cup oats", "1 cup oats"],
  ["- [ ] tea", "tea"],
  ["* [x] tea", "tea"],
  ["\t-\t.5 tsp cloves", ".5 tsp cloves"],
  ["\ufeff- oat\u00a0 milk\u200b", "oat milk"],
])("removes the list marker from %j", (line, expected) => {
  expect(getTexts(line)).toEqual([expected]);
});

test.each([
  ["- 1 cup [pesto](/pesto)", "1 cup pesto"],
  ["- **2 limes**, halved", "2 limes, halved"],
  ["- **fresh _epazote_**", "fresh epazote"],
  ["- Sugar *4 tbsp*", "Sugar 4 tbsp"],
  ["* paprika**", "paprika"],
])("removes Markdown from %j", (line, expected) => {
  expect(getTexts(line)).toEqual([expected]);
});

test.each([
  "2% milk",
  "1.5 lb beef",
  "7up",
  "12 eggs",
  "1 - 2 limes",
  "(2) cans of beans",
  "~150g bacon",
  ">1 lb beef",
  "#2 pencils",
  "2*4*8 lumber",
  "[optional] salsa",
  "🥑",
  "豆腐",
])("keeps %j unchanged", (line) => {
  expect(getTexts(line)).toEqual([line]);
});

test.each(["", "  \n\n", "---", "* * *", "- [ ]", "1.", "![Cake](/cake.png)"])(
  "finds no item in %j",
  (text) => {
    expect(getTexts(text)).toEqual([]);
  },
);

test.each([
  ["Sauce:", "Sauce:"],
  ["### Sauce", "Sauce"],
  ["* **Para la masa**:", "Para la masa:"],
  ["__Metric__", "Metric"],
  ["Ingredientes", "Ingredientes"],
  ["For the crust", "For the crust"],
  ["4 servings", "4 servings"],
])("marks %j as a heading", (line, expected) => {
  expect(getHeadings(`${line}\n- flour`)).toEqual([expected]);
});

test("marks the parent of a nested list as a heading", () => {
  expect(getHeadings("- seasoning\n\t- cumin\n\t- salt")).toEqual(["seasoning"]);
});

test("marks unmarked titles between bulleted paragraphs as headings", () => {
  expect(getHeadings("Cake\n- flour\n- eggs\n\nIcing\n- sugar")).toEqual(["Cake", "Icing"]);
});

test("marks an unmarked sentence in a bulleted list as a heading", () => {
  const note = "Use more or less to taste.";

  expect(getHeadings(`- salt\n- oil\n- limes\n\n${note}`)).toEqual([note]);
});

test("marks a sentence nested under an item as a heading", () => {
  const note = "I find that the kind sold in a block melts better than the rest";

  expect(getHeadings(`- 8 oz cheese\n  - ${note}\n- bread`)).toEqual([note]);
});

test.each([
  "eggs\n- bread\n\nmilk",
  "Eggs\n- Bread\n- Milk\n- Jam",
  "- eggs\n - bread",
  "the big bag of frozen peas\nmilk\neggs\njam",
])("finds no heading in %j", (text) => {
  expect(getHeadings(text)).toEqual([]);
});

test("joins a bullet with its indented continuation", () => {
  expect(getTexts("* pasta, or any other\n  short noodle\n* salt")).toEqual([
    "pasta, or any other short noodle",
    "salt",
  ]);
});

test("returns the lines past the 50th as they were pasted", () => {
  const { items, overflowText } = parsePastedList(buildLines(52).join("\n"));

  expect(items).toHaveLength(50);
  expect(overflowText).toBe("- item 51\n- item 52");
});

test("does not count blank lines towards the limit", () => {
  expect(parsePastedList(`${buildLines(50).join("\n\n")}\n---`).overflowText).toBe("");
});

test.each([
  ["x".repeat(120), false],
  ["🥑".repeat(120), false],
  ["x".repeat(121), true],
])("flags a line over 120 characters without cutting it (%#)", (text, exceedsMaxLength) => {
  expect(parsePastedList(`- ${text}`).items).toEqual([
    { text, isHeading: false, exceedsMaxLength },
  ]);
});
