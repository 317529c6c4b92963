/** Bundles the Fluent Emoji whose shortcodes, such as ":avocado:", appear in the app's source. */
const fs = require("node:fs");
const path = require("node:path");

const iconSet = require("@iconify-json/fluent-emoji-flat/icons.json");

const writeGeneratedFile = require("./writeGeneratedFile");

const SOURCE_DIRECTORIES = ["components", "config", "hooks", "screens", "state", "utils"];
const SHORTCODE_PATTERN = /(?<="):[a-z0-9-]+:(?=")/g;

function findShortcodes(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.js(on)?$/.test(fileName))
    .flatMap(
      (fileName) =>
        fs.readFileSync(path.join(directory, fileName), "utf8").match(SHORTCODE_PATTERN) ?? [],
    );
}

function buildSvg(shortcode) {
  const icon = iconSet.icons[shortcode.slice(1, -1)];
  if (!icon) {
    throw new Error(`shortcode ${shortcode} is not in @iconify-json/fluent-emoji-flat`);
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${icon.body}</svg>`;
}

const shortcodes = [...new Set(SOURCE_DIRECTORIES.flatMap(findShortcodes))].sort();
const svgByShortcode = Object.fromEntries(
  shortcodes.map((shortcode) => [shortcode, buildSvg(shortcode)]),
);
writeGeneratedFile("assets/emoji/emoji.json", `${JSON.stringify(svgByShortcode, null, 2)}\n`);
