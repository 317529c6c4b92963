import { useState } from "react";

/** Returns whether `condition` is true and was false in an earlier render. */
export default function useHasBecomeTrue(condition) {
  const [hasBeenFalse, setHasBeenFalse] = useState(!condition);

  if (!condition && !hasBeenFalse) {
    setHasBeenFalse(true);
  }
  return Boolean(condition) && hasBeenFalse;
}
