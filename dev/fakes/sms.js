import createObservableState from "./observableState";

export default function createFakeSms() {
  const state = createObservableState({
    // "sent", "cancelled", "unknown", or "unavailable" for a device that has no composer.
    composerResult: "sent",
    composedMessages: [],
  });

  return {
    ...state,
    isAvailable: async () => state.getState().composerResult !== "unavailable",
    async composeMessage(recipients, body) {
      const { composerResult, composedMessages } = state.getState();
      if (composerResult === "unavailable") {
        throw new Error("SMS is unavailable");
      }
      state.setState({ composedMessages: [...composedMessages, { recipients, body }] });
      return composerResult;
    },
  };
}
