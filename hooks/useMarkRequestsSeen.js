import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { markRequestSeen } from "../state/runs/mutations";
import { selectRunRequests } from "../state/runs/selectors";
import { selectIsForeground } from "../state/sync/connection";

/** Marks the run's requests as seen while the runner's checklist is on screen. */
export default function useMarkRequestsSeen(runId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const requests = useSelector(
    (state) => selectRunRequests(state, runId),
    // Comparing only the additions keeps a rejected mutation from being dispatched in a loop.
    (first, second) => countAddedItems(first) === countAddedItems(second),
  );

  useEffect(() => {
    if (isFocused && isForeground) {
      requests.forEach(({ id }) => dispatch(markRequestSeen({ id })));
    }
  }, [dispatch, isFocused, isForeground, requests]);
}

function countAddedItems(requests) {
  return requests.reduce((count, request) => count + request.addedItemCount, 0);
}
