export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { tile: 12, card: 16, sheet: 28, pill: 999 };
export const MIN_TARGET_SIZE = 44;

export const HEADER_CURVE_HEIGHT = 22;
export const SCREEN_CONTENT_PADDING = {
  paddingTop: HEADER_CURVE_HEIGHT + SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.lg,
};

export const FONT_FAMILIES = {
  title: "Alata_400Regular",
  regular: "Lexend_400Regular",
  bold: "Lexend_600SemiBold",
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.title, fontSize: 40, lineHeight: 52 },
  title: { fontFamily: FONT_FAMILIES.title, fontSize: 23, lineHeight: 30 },
  amount: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  labelBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 18 },
};

/** Limits on the user's text size. `chrome` is for titles, buttons and banners. */
export const MAX_FONT_SCALES = { content: 2, chrome: 1.5 };

export const AVATAR_COLORS = [
  "#2F4BB8",
  "#B4452B",
  "#5B3A9B",
  "#0F6B75",
  "#9A2F45",
  "#14714A",
  "#8A5200",
  "#A3327F",
];

/** The tone that gives each section its header and accent colours. */
export const SECTION_TONES = {
  home: "green",
  list: "blue",
  circles: "purple",
  receipts: "teal",
  profile: "berry",
};

const SHARED_COLORS = {
  primary: "#FFB23E",
  onPrimary: "#2A1C00",
  onSolid: "#FFFFFF",
  outline: "#858F88",
  orbit: "#A9B4AD99",
  unread: "#F0443A",
};

// In each tone, `solid` is a fill under white text, and `text` is legible on `tint` and surfaces.
export const THEMES = {
  light: {
    isDark: false,
    colors: {
      ...SHARED_COLORS,
      background: "#FAF7F1",
      surface: "#FFFFFF",
      raisedSurface: "#FFFFFF",
      muted: "#F0EDE5",
      border: "#E9E4DA",
      text: "#1D2621",
      secondaryText: "#5C665F",
      danger: "#B3261E",
      success: "#14714A",
    },
    tones: {
      green: { solid: "#14714A", text: "#14714A", tint: "#E0F2E7" },
      blue: { solid: "#2F4BB8", text: "#2F4BB8", tint: "#E4E9FB" },
      purple: { solid: "#5B3A9B", text: "#5B3A9B", tint: "#EEE7FA" },
      teal: { solid: "#0F6B75", text: "#0F6B75", tint: "#DDF0F2" },
      berry: { solid: "#9A2F45", text: "#9A2F45", tint: "#FAE5E9" },
      amber: { solid: "#8A5200", text: "#8A5200", tint: "#FFF0D4" },
      red: { solid: "#B3261E", text: "#B3261E", tint: "#FDE6E2" },
      neutral: { solid: "#1D2621", text: "#5C665F", tint: "#ECE9E1" },
    },
  },
  dark: {
    isDark: true,
    colors: {
      ...SHARED_COLORS,
      background: "#121614",
      surface: "#1E2421",
      raisedSurface: "#3A433D",
      muted: "#2A322D",
      border: "#323A35",
      text: "#F1F4F0",
      secondaryText: "#A9B4AD",
      danger: "#FF9F94",
      success: "#7FD8A8",
    },
    tones: {
      green: { solid: "#115C3D", text: "#7FD8A8", tint: "#1D3629" },
      blue: { solid: "#273C8F", text: "#A9B9FF", tint: "#242D4A" },
      purple: { solid: "#472E79", text: "#C9B1F7", tint: "#322948" },
      teal: { solid: "#0D525A", text: "#7FD3DC", tint: "#19363A" },
      berry: { solid: "#762536", text: "#F7A3B3", tint: "#42252C" },
      amber: { solid: "#6E4200", text: "#FFC670", tint: "#3B3220" },
      red: { solid: "#A3261E", text: "#FF9F94", tint: "#442623" },
      neutral: { solid: "#39423C", text: "#A9B4AD", tint: "#2A322D" },
    },
  },
};
