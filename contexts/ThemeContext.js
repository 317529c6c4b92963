import { createContext, useContext, useMemo } from "react";
import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";

import { SECTION_TONES, THEMES } from "../config/theme";
import { selectAppearance } from "../state/preferences";

const ThemeContext = createContext(null);

/** Provides the theme with the accent of `section`. Each screen nests one for its own section. */
export function ThemeProvider({ section = "home", children }) {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const baseTheme = THEMES[appearance === "system" ? systemScheme : appearance];

  const theme = useMemo(() => {
    const accentTone = SECTION_TONES[section];
    const accent = baseTheme.tones[accentTone];
    return {
      isDark: baseTheme.isDark,
      accentTone,
      colors: { ...baseTheme.colors, accent: accent.text },
      tones: { ...baseTheme.tones, accent },
    };
  }, [baseTheme, section]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{isDark, accentTone, colors, tones}`. `accentTone` is the name of `tones.accent`. */
export function useTheme() {
  return useContext(ThemeContext);
}
