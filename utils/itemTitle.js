/** Returns the substitute that the runner took, or else the text that was requested. */
export function getItemTitle(item) {
  return item.substituteText ?? item.text;
}
