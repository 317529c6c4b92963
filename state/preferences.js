import { createSlice } from "@reduxjs/toolkit";

/** Device settings, which outlive a sign-out. */
const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { deviceLanguage: "en", language: null, appearance: "system" },
  reducers: {
    deviceLanguageDetected(state, { payload: languageCode }) {
      state.deviceLanguage = languageCode === "es" ? "es" : "en";
    },
    languageSelected(state, { payload: language }) {
      state.language = language;
    },
    appearanceSelected(state, { payload: appearance }) {
      state.appearance = appearance;
    },
  },
});

export const { deviceLanguageDetected, languageSelected, appearanceSelected } =
  preferencesSlice.actions;

export const selectAppearance = (state) => state.preferences.appearance;

export default preferencesSlice.reducer;
