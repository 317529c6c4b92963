import createObservableState from "./observableState";

export default function createFakeLiveActivity() {
  // `props` is null while there is no activity.
  const state = createObservableState({ props: null, isEnabled: true, supportsBuddy: true });
  const { getState, setState } = state;
  let tokenListener = null;

  return {
    ...state,
    canShowBuddy: () => getState().supportsBuddy,
    saveBuddyImage: async (buddyId) => `file:///widgets/${buddyId}.png`,
    async showActivity(props, { canStart }) {
      if (!getState().isEnabled) {
        throw new Error("Live Activities are disabled");
      }
      if (getState().props || canStart) {
        setState({ props });
      }
    },
    async endActivity() {
      setState({ props: null });
      tokenListener?.({ updateToken: null });
    },
    subscribeToTokens(listener) {
      tokenListener = listener;
      return () => (tokenListener = null);
    },
    /** Simulates ActivityKit issuing `{startToken}` or `{updateToken}`. */
    issueTokens: (tokens) => tokenListener(tokens),
  };
}
