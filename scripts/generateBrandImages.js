/** Draws the app icon and its variants: a smiling tote bag of groceries. */
const renderPng = require("./renderPng");
const writeGeneratedFile = require("./writeGeneratedFile");

const GREEN = "#14714A";
const AMBER = "#FFB23E";
const CREAM = "#FFF0D4";

const BAG_PATH =
  "M262 430h500a40 40 0 0 1 40 45l-34 298a80 80 0 0 1-80 71H336a80 80 0 0 1-80-71l-34-298a40 40 0 0 1 40-45z";
const HANDLE_PATH = "M402 520V340a110 110 0 0 1 220 0v180";
const SMILE_PATH = "M400 650a122 122 0 0 0 224 0";
const LEAF_PATH = "M676 440c-34-124 22-214 142-236 34 112-8 200-102 236z";
const LEAF_VEIN_PATH = "M696 440q22-80 72-156";
const BAGUETTE_PATH = "M276 470 208 262a58 58 0 0 1 110-36l74 230z";
const BAGUETTE_SCORES_PATH = "M250 278l40-30M274 352l40-30";
const STROKE = 'fill="none" stroke-width="44" stroke-linecap="round"';
const DETAIL_STROKE = 'fill="none" stroke-width="16" stroke-linecap="round"';

const COLOR_MARK = `
  <path d="${BAGUETTE_PATH}" fill="#F3C98B"/>
  <path d="${BAGUETTE_SCORES_PATH}" stroke="#C98A3C" ${DETAIL_STROKE}/>
  <path d="${LEAF_PATH}" fill="#7FD8A8"/>
  <path d="${LEAF_VEIN_PATH}" stroke="${GREEN}" ${DETAIL_STROKE}/>
  <circle cx="512" cy="402" r="70" fill="#F0443A"/>
  <path d="M484 326l28 16 28-16M512 342v-32" stroke="#7FD8A8" ${DETAIL_STROKE}/>
  <path d="${BAG_PATH}" fill="${AMBER}"/>
  <path d="${HANDLE_PATH}" stroke="${CREAM}" ${STROKE}/>
  <path d="${SMILE_PATH}" stroke="${GREEN}" ${STROKE}/>`;

// Without the groceries, the silhouette of the bag reads as a padlock.
const MONOCHROME_MARK = `
  <mask id="mark">
    <path d="${BAGUETTE_PATH}${LEAF_PATH}" fill="white"/>
    <path d="${BAGUETTE_SCORES_PATH}${LEAF_VEIN_PATH}" stroke="black" ${DETAIL_STROKE}/>
    <path d="${BAG_PATH}" fill="white" stroke="black" stroke-width="40" paint-order="stroke"/>
    <path d="${HANDLE_PATH}" stroke="white" ${STROKE}/>
    <path d="${SMILE_PATH}" stroke="black" ${STROKE}/>
  </mask>
  <rect width="1024" height="1024" fill="white" mask="url(#mark)"/>`;

const APP_ICON = { mark: COLOR_MARK, scale: 1.05, background: GREEN };
const IMAGES_BY_PATH = {
  "assets/brand/icon.png": APP_ICON,
  // Android crops adaptive icons to a circle of 61% of their width.
  "assets/brand/adaptive-icon.png": { mark: COLOR_MARK, scale: 0.66 },
  "assets/brand/monochrome-icon.png": { mark: MONOCHROME_MARK, scale: 0.66 },
  "assets/brand/notification-icon.png": { mark: MONOCHROME_MARK, scale: 1.35, width: 96 },
  "assets/brand/splash-icon.png": { mark: COLOR_MARK, scale: 1.1 },
  "server/totealong/pages/assets/icon.png": { ...APP_ICON, width: 256 },
};

for (const [outputPath, { mark, scale, background, width = 1024 }] of Object.entries(
  IMAGES_BY_PATH,
)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark}</g>
  </svg>`;
  writeGeneratedFile(outputPath, renderPng(svg, { width, background }));
}
