/**
 * Builds the catalogue of US chains from an unpacked name-suggestion-index package.
 * Usage: node scripts/generateChainCatalogue.js PACKAGE_DIRECTORY
 */
const fs = require("node:fs");
const path = require("node:path");

const OVERRIDES = require("./chainOverrides.json");
// Shared with the importer. A chain with several tags takes the category of the earliest one.
const CATEGORY_BY_TAG = require("../server/totealong/stores/data/categories_by_tag.json");

const OUTPUT_DIRECTORIES = ["assets/chains", "server/totealong/stores/data"];
// "001" is the whole world.
const US_LOCATION_PATTERN = /^(001|us|conus|pr)($|-)/;
const LATIN_TEXT_PATTERN = /^[\p{Script=Latin}\p{Script=Common}]+$/u;

function buildNameKey(name) {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

function isUsChain({ locationSet, tags }) {
  return (
    locationSet.include.some((location) => US_LOCATION_PATTERN.test(location)) &&
    !locationSet.exclude?.includes("us") &&
    LATIN_TEXT_PATTERN.test(tags.name ?? "") &&
    !OVERRIDES.excludedNames.includes(tags.name)
  );
}

/** A format or department ("Walmart Supercenter", "Kroger Pharmacy") belongs to its brand. */
function getChainName({ name, brand }) {
  const brandName = name.startsWith(`${brand} `) ? brand : name;
  const override = Object.entries(OVERRIDES.aliasesByName).find(([, aliases]) =>
    aliases.includes(brandName),
  );
  return override?.[0] ?? brandName;
}

function listAliases({ tags, matchNames = [] }) {
  const tagValues = [tags.name, tags.alt_name, tags.short_name, tags.official_name];
  return [...tagValues.flatMap((value) => value?.split(";") ?? []), ...matchNames];
}

function readEntries(packageDirectory) {
  const { nsi } = JSON.parse(fs.readFileSync(path.join(packageDirectory, "dist/json/nsi.json")));
  const indexedEntries = Object.entries(CATEGORY_BY_TAG).flatMap(([tag, category]) =>
    nsi[`brands/${tag}`].items
      .filter(isUsChain)
      .map((item) => ({ name: getChainName(item.tags), category, aliases: listAliases(item) })),
  );
  const addedEntries = Object.entries(OVERRIDES.namesByCategory).flatMap(([category, names]) =>
    names.map((name) => ({ name, category, aliases: [] })),
  );
  return [...addedEntries, ...indexedEntries];
}

function mergeEntries(entries) {
  const chainsByKey = new Map();
  for (const { name, category, aliases } of entries) {
    const key = buildNameKey(name);
    if (!chainsByKey.has(key)) {
      const addedAliases = OVERRIDES.aliasesByName[name] ?? [];
      chainsByKey.set(key, { name, category, aliases: [...addedAliases] });
    }
    chainsByKey.get(key).aliases.push(...aliases);
  }
  return [...chainsByKey.values()];
}

/** Drops each alias that repeats a chain's name or an earlier alias, so a key has one chain. */
function removeRepeatedAliases(chains) {
  const usedKeys = new Set(chains.map((chain) => buildNameKey(chain.name)));
  return chains.map((chain) => {
    const aliases = [];
    for (const alias of chain.aliases) {
      if (LATIN_TEXT_PATTERN.test(alias) && !usedKeys.has(buildNameKey(alias))) {
        usedKeys.add(buildNameKey(alias));
        aliases.push(alias);
      }
    }
    return { ...chain, aliases };
  });
}

const packageDirectory = process.argv[2];
const chains = removeRepeatedAliases(mergeEntries(readEntries(packageDirectory)));
chains.sort((first, second) => first.name.localeCompare(second.name, "en"));
const lines = chains.map((chain) => JSON.stringify(chain));

for (const outputDirectory of OUTPUT_DIRECTORIES) {
  fs.writeFileSync(path.join(outputDirectory, "chains.json"), `[\n${lines.join(",\n")}\n]\n`);
  fs.copyFileSync(
    path.join(packageDirectory, "LICENSE.md"),
    path.join(outputDirectory, "chains.LICENSE"),
  );
}
console.log(`Wrote ${chains.length} chains.`);
