import { createSlice } from "@reduxjs/toolkit";

import { getTranslator } from "../../locales";
import { selectIsForeground } from "../sync/connection";
import { selectLanguage } from "../users";

/**
 * @typedef {object} LocationPrompt
 * @property {"departure"|"favouriteStore"|"surprise"} kind Its group in the `nudges` locale file.
 * @property {object} values Interpolated into its texts.
 * @property {{name: string, params: object}} route The screen that accepting it opens.
 */

const promptSlice = createSlice({
  name: "locationPrompt",
  // `prompt` outlives `isVisible`, so that the sheet keeps its text while it closes.
  initialState: { prompt: null, isVisible: false },
  reducers: {
    promptOpened: (_state, { payload: prompt }) => ({ prompt, isVisible: true }),
    promptClosed(state, { payload: kind }) {
      if (state.prompt?.kind === kind) {
        state.isVisible = false;
      }
    },
  },
});

export const selectLocationPrompt = (state) => state.locationPrompt;

/**
 * Shows a sheet while the app is on screen, and a local notification otherwise.
 *
 * @param {LocationPrompt} prompt
 */
export function presentPrompt(prompt) {
  return async (dispatch, getState, { services }) => {
    if (selectIsForeground(getState())) {
      dispatch(promptSlice.actions.promptOpened(prompt));
      return;
    }
    const t = getTranslator(selectLanguage(getState()));
    await services.notifications.presentNotification({
      id: prompt.kind,
      title: t(`nudges.${prompt.kind}.title`, prompt.values),
      body: t(`nudges.${prompt.kind}.message`, prompt.values),
      route: prompt.route,
    });
  };
}

export function dismissPrompt(kind) {
  return (dispatch, _getState, { services }) => {
    dispatch(promptSlice.actions.promptClosed(kind));
    return services.notifications.dismissNotification(kind);
  };
}

export default promptSlice.reducer;
