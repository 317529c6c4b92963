/** Draws the built-in run buddies as PNG files, since a Live Activity cannot show an SVG. */
const { Resvg } = require("@resvg/resvg-js");

const writeGeneratedFile = require("./writeGeneratedFile");
const SVG_BY_SHORTCODE = require("../assets/emoji/emoji.json");
const { backgroundColor, emojiById, imagePixels } = require("../config/builtInBuddies.json");

for (const [id, shortcode] of Object.entries(emojiById)) {
  const svg = SVG_BY_SHORTCODE[shortcode].replace(
    'viewBox="0 0 32 32"',
    'viewBox="-7.5 -7.5 47 47"',
  );
  const options = {
    background: backgroundColor,
    fitTo: { mode: "width", value: imagePixels },
    font: { loadSystemFonts: false },
  };
  writeGeneratedFile(`assets/buddies/${id}.png`, new Resvg(svg, options).render().asPng());
}
