/** Draws the built-in run buddies as PNG files, since a Live Activity cannot show an SVG. */
const renderPng = require("./renderPng");
const writeGeneratedFile = require("./writeGeneratedFile");
const SVG_BY_SHORTCODE = require("../assets/emoji/emoji.json");
const { backgroundColor, emojiById, imagePixels } = require("../config/builtInBuddies.json");

for (const [id, shortcode] of Object.entries(emojiById)) {
  const svg = SVG_BY_SHORTCODE[shortcode].replace(
    'viewBox="0 0 32 32"',
    'viewBox="-7.5 -7.5 47 47"',
  );
  const png = renderPng(svg, { width: imagePixels, background: backgroundColor });
  writeGeneratedFile(`assets/buddies/${id}.png`, png);
}
