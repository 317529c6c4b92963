/** Draws the app icon and its variants: a tote bag with a smile. */
const renderPng = require("./renderPng");
const writeGeneratedFile = require("./writeGeneratedFile");

const GREEN = "#14714A";
const AMBER = "#FFB23E";
const CREAM = "#FFF0D4";

const BAG_PATH =
  "M292 420h440a40 40 0 0 1 40 37l24 300a80 80 0 0 1-80 87H308a80 80 0 0 1-80-87l24-300a40 40 0 0 1 40-37z";
const HANDLE_PATH = "M382 470V330a130 130 0 0 1 260 0v140";
const SMILE_PATH = "M390 632a130 130 0 0 0 244 0";
const LEAF_PATH = "M668 430c-22-108 30-186 140-200 22 104-26 180-110 200z";
const STROKE = 'fill="none" stroke-width="48" stroke-linecap="round"';

const COLOR_MARK = `
  <path d="${LEAF_PATH}" fill="#7FD8A8"/>
  <circle cx="500" cy="418" r="74" fill="#F0443A"/>
  <path d="${BAG_PATH}" fill="${AMBER}"/>
  <path d="${HANDLE_PATH}" stroke="${CREAM}" ${STROKE}/>
  <path d="${SMILE_PATH}" stroke="${GREEN}" ${STROKE}/>`;

const MONOCHROME_MARK = `
  <mask id="smile">
    <rect width="1024" height="1024" fill="white"/>
    <path d="${SMILE_PATH}" stroke="black" ${STROKE}/>
  </mask>
  <path d="${BAG_PATH}" fill="white" mask="url(#smile)"/>
  <path d="${HANDLE_PATH}" stroke="white" ${STROKE}/>`;

const IMAGES = {
  icon: { mark: COLOR_MARK, scale: 1.05, background: GREEN },
  // Android crops adaptive icons to a circle of 61% of their width.
  "adaptive-icon": { mark: COLOR_MARK, scale: 0.66 },
  "monochrome-icon": { mark: MONOCHROME_MARK, scale: 0.66 },
  "notification-icon": { mark: MONOCHROME_MARK, scale: 1.35, width: 96 },
  "splash-icon": { mark: COLOR_MARK, scale: 1.1 },
};

for (const [name, { mark, scale, background, width = 1024 }] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark}</g>
  </svg>`;
  writeGeneratedFile(`assets/brand/${name}.png`, renderPng(svg, { width, background }));
}
