const fs = require("node:fs");

const TITLE_FONT = fs.readFileSync(
  require.resolve("@expo-google-fonts/alata/400Regular/Alata_400Regular.ttf"),
  "base64",
);

function buildImageTag(screenshot) {
  return `<img src="data:image/png;base64,${screenshot.toString("base64")}">`;
}

/** `screenshots` side by side. The result's `main` element is the image. */
function buildStripHtml(screenshots) {
  return `
    <style>
      main { display: flex; gap: 7px; width: max-content; padding: 7px; background: #d9d6cd; }
      img { width: 130px; height: 281px; border-radius: 15px; }
    </style>
    <main>${screenshots.map(buildImageTag).join("")}</main>`;
}

/** One captioned phone. At a device scale of 3, `main` has the App Store's size, 1290 by 2796. */
function buildListingHtml(screenshot, caption) {
  return `
    <style>
      @font-face { font-family: Alata; src: url(data:font/ttf;base64,${TITLE_FONT}); }
      main { width: 430px; height: 932px; background: #ffb23e; text-align: center; }
      h1 { margin: 0; padding: 40px 24px 26px; font: 32px/40px Alata; color: #2a1c00; }
      h1 { text-wrap: balance; }
      img { width: 342px; border: 8px solid #1d2621; border-radius: 52px; }
    </style>
    <main><h1>${caption}</h1>${buildImageTag(screenshot)}</main>`;
}

module.exports = { buildListingHtml, buildStripHtml };
