import { CATALOGUE_CHAIN_NAMES } from "../../../utils/chainCatalogue";
import { isTaggedFor, parseStoreTag, suggestChainNames } from "../../../utils/storeTag";

const CHAIN_NAMES = ["Corner Market", "Trader Joe's", "H-E-B", "7-Eleven"];

test.each([
  ["milk @corner market", "milk", "Corner Market"],
  ["chips @trader joes", "chips", "Trader Joe's"],
  ["chips @ TRÁDER  JOE’S ", "chips", "Trader Joe's"],
  ["tortillas@heb", "tortillas", "H-E-B"],
  ["ice @7 eleven", "ice", "7-Eleven"],
  ["limes 2 @ $3 @corner market", "limes 2 @ $3", "Corner Market"],
  ["pan @La Esquina", "pan", "La Esquina"],
  ["tofu @99 Ranch", "tofu", "99 Ranch"],
])("parses the tag of %j", (input, text, storeTag) => {
  expect(parseStoreTag(input, CHAIN_NAMES)).toEqual({ text, storeTag });
});

test.each([
  "milk",
  "limes 2 @ $3",
  "limes @ 3.50",
  "limes @ 2 for $1",
  "ham @ 4.99/lb",
  "cake @ 5pm",
  "gift card for rosa@example.com",
  "milk @",
  "@corner market",
])("finds no tag in %j", (text) => {
  expect(parseStoreTag(text, CHAIN_NAMES)).toEqual({ text, storeTag: null });
});

test.each([
  ["la  esquína", true],
  ["La Esquina Market", false],
])("matches an unknown tag only with its own name: %j", (chainName, expected) => {
  expect(isTaggedFor({ storeTag: "La Esquina" }, chainName)).toBe(expected);
});

test("resolves a catalogue alias to its chain", () => {
  expect(parseStoreTag("tape @home depot", ["The Home Depot"]).storeTag).toBe("The Home Depot");
});

test("suggests the user's stores before popular chains", () => {
  expect(suggestChainNames("co", ["Corner Market"]).slice(0, 2)).toEqual([
    "Corner Market",
    "Costco",
  ]);
});

test("suggests a chain by its alias", () => {
  expect(suggestChainNames("home dep", [])).toContain("The Home Depot");
});

test("suggests only catalogue chains to a new user", () => {
  expect(CATALOGUE_CHAIN_NAMES).toEqual(expect.arrayContaining(suggestChainNames("", [])));
});
