/** Matches an action that changed the selected value. */
export function matchChange(selectValue) {
  return (_action, state, previousState) => selectValue(state) !== selectValue(previousState);
}

/** Matches an action that changed the selected value to `value`. */
export function matchChangeTo(selectValue, value) {
  return (_action, state, previousState) =>
    selectValue(state) === value && selectValue(previousState) !== value;
}
