import createObservableState from "./observableState";

export default function createFakeFileSharing() {
  const state = createObservableState({ sharedFile: null });

  return {
    ...state,
    shareJsonFile: async (fileName, content) =>
      state.setState({ sharedFile: { fileName, content } }),
  };
}
