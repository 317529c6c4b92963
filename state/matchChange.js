/** Creates a listener predicate that holds when an action changed the selected value. */
export default function matchChange(selectValue) {
  return (_action, state, previousState) => selectValue(state) !== selectValue(previousState);
}
