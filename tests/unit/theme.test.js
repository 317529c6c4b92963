import { AVATAR_COLORS, THEMES } from "../../config/theme";

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(textColors, backgroundColors) {
  const pairs = textColors.flatMap((text) =>
    backgroundColors.map((background) => [text, background]),
  );
  return pairs.filter((pair) => {
    const luminances = pair.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
  });
}

describe.each(Object.entries(THEMES))("the %s theme", (_name, { colors, tones }) => {
  const getToneColors = (role) => Object.values(tones).map((tone) => tone[role]);

  test("every text colour is legible on every surface and tint", () => {
    const textColors = [
      colors.text,
      colors.secondaryText,
      colors.danger,
      colors.success,
      ...getToneColors("text"),
    ];
    const backgroundColors = [
      colors.background,
      colors.surface,
      colors.muted,
      ...getToneColors("tint"),
    ];

    expect(findLowContrastPairs(textColors, backgroundColors)).toEqual([]);
  });

  test("every tone's text is legible on a selected segment", () => {
    expect(findLowContrastPairs(getToneColors("text"), [colors.raisedSurface])).toEqual([]);
  });

  test("white text is legible on headers and avatars", () => {
    expect(
      findLowContrastPairs([colors.onSolid], [...getToneColors("solid"), ...AVATAR_COLORS]),
    ).toEqual([]);
  });

  test("the primary button's label is legible", () => {
    expect(findLowContrastPairs([colors.onPrimary], [colors.primary])).toEqual([]);
  });
});
