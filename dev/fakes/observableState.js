/** The state of a fake, which tests and the preview's panels read and set. */
export default function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    setState(fields) {
      state = { ...state, ...fields };
      listeners.forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
