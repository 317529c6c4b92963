const { dismissBanners } = require("./banners");

const OUTPUT_DIRECTORY = "build/screenshots";
const ANIMATION_DURATION_MS = 400;
const LAYOUT_DURATION_MS = 150;
const HEIGHT_BY_WIDTH = { 320: 640, 390: 844 };

const STANDARD_VARIANTS = ["light", "dark"].flatMap((colorScheme) =>
  ["en", "es"].flatMap((language) =>
    [390, 320].map((width) => `${colorScheme}-${language}-${width}`),
  ),
);
const LARGE_TEXT_VARIANT = "light-es-390-200";
const VARIANTS = process.env.SCREENSHOT_VARIANTS?.split(",") ?? [
  ...STANDARD_VARIANTS,
  LARGE_TEXT_VARIANT,
];

/** `variant` is `<theme>-<language>-<width>`, optionally followed by `-<text size percent>`. */
async function applyVariant(page, variant) {
  const [appearance, language, width, textPercent = 100] = variant.split("-");
  // Not emulateMedia: react-native-web resubscribes on each render, and can miss the media query.
  await page.evaluate((name) => window.totealong.previewAppearance(name), appearance);
  await page.setViewportSize({ width: Number(width), height: HEIGHT_BY_WIDTH[width] });
  await page.evaluate((code) => window.totealong.previewLanguage(code), language);
  await page.evaluate((scale) => window.totealong.previewFontScale(scale), textPercent / 100);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
}

/**
 * Saves the current screen as `<variant>/<name>.png` in each theme, language and width.
 * `scrollTarget` is a locator that is scrolled into view in every variant.
 */
module.exports = async function captureScreen(
  device,
  name,
  { keepsBanners = false, scrollTarget } = {},
) {
  const { page } = device;
  if (!keepsBanners) {
    await dismissBanners(device);
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // A handle, because the locator's text matches in one language only.
  const targetHandle = await scrollTarget?.elementHandle();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    if (targetHandle) {
      await targetHandle.scrollIntoViewIfNeeded();
      await page.waitForTimeout(LAYOUT_DURATION_MS);
    }
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
  }
  await applyVariant(page, STANDARD_VARIANTS[0]);
};
