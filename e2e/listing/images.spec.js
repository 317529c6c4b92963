const captureExampleRun = require("./captureExampleRun");
const CONTENT = require("./content");
const { buildListingHtml, buildStripHtml } = require("./layouts");
const { test } = require("../support/fixtures");

test.use({ deviceScaleFactor: 3 });

async function saveImage(page, html, outputPath) {
  await page.setContent(html);
  await page.locator("main").screenshot({ path: outputPath });
}

async function saveListingImages(page, screenshots, language) {
  const captions = Object.entries(CONTENT[language].captions);
  for (const [index, [screenName, caption]] of captions.entries()) {
    const html = buildListingHtml(screenshots[screenName], caption);
    await saveImage(page, html, `store-listing/screenshots/${language}/${index + 1}.jpg`);
  }
}

test("English listing and README images", async ({ openDevice, page }) => {
  const screenshots = await captureExampleRun(openDevice, "en");

  await saveListingImages(page, screenshots, "en");
  await saveImage(page, buildStripHtml(Object.values(screenshots)), "docs/images/screens.png");
});

test("Spanish listing images", async ({ openDevice, page }) => {
  await saveListingImages(page, await captureExampleRun(openDevice, "es"), "es");
});
