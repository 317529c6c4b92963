import { shallowEqual, useSelector } from "react-redux";

import { selectRunItems } from "../state/runs/selectors";
import { getItemTotals } from "../utils/itemTotals";

/** Returns the totals of the items that the user can see: all for the runner, else their own. */
export default function useRunTotals(runId) {
  return useSelector((state) => getItemTotals(selectRunItems(state, runId)), shallowEqual);
}
