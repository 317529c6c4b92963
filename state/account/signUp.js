import { createSlice } from "@reduxjs/toolkit";

import { selectIsSignedIn } from "../session";
import { selectProfile } from "../users";

const signUpSlice = createSlice({
  name: "signUp",
  initialState: { isPhoneStepFinished: false },
  reducers: {
    phoneStepFinished: () => ({ isPhoneStepFinished: true }),
  },
});

export const { phoneStepFinished } = signUpSlice.actions;

/** @returns {"signIn" | "profile" | "phone" | "tour" | null} */
export function selectOnboardingStep(state) {
  if (!selectIsSignedIn(state)) {
    return "signIn";
  }
  const profile = selectProfile(state);
  // An unreadable cache leaves no profile until the next sync.
  if (!profile || profile.tourDone) {
    return null;
  }
  if (!profile.displayName) {
    return "profile";
  }
  const canAddPhone = profile.canVerifyPhone && !profile.phoneLastDigits;
  return canAddPhone && !state.signUp.isPhoneStepFinished ? "phone" : "tour";
}

export default signUpSlice.reducer;
