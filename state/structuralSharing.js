import { shallowEqual } from "react-redux";

/**
 * Creates a memoizer for a dictionary that a selector rebuilds, so that one change renders only its
 * own row. It overwrites each value of `dictionary` that is shallowly equal to the previous call's
 * with that earlier object, and returns the previous dictionary if nothing differs.
 */
export default function createStructuralSharing() {
  let previous = {};

  return function reuseEqualValues(dictionary) {
    for (const key of Object.keys(dictionary)) {
      if (shallowEqual(dictionary[key], previous[key])) {
        dictionary[key] = previous[key];
      }
    }
    if (!shallowEqual(dictionary, previous)) {
      previous = dictionary;
    }
    return previous;
  };
}
