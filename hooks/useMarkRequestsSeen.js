import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import useIsScreenVisible from "./useIsScreenVisible";
import { markRequestSeen } from "../state/runs/mutations";
import { selectRunRequests } from "../state/runs/selectors";

function countAddedItems(requests) {
  return requests.reduce((count, request) => count + request.addedItemCount, 0);
}

/** Marks the run's requests as seen while the runner's checklist is on screen. */
export default function useMarkRequestsSeen(runId) {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const requests = useSelector(
    (state) => selectRunRequests(state, runId),
    // Comparing only the additions keeps a rejected mutation from being dispatched in a loop.
    (first, second) => countAddedItems(first) === countAddedItems(second),
  );

  useEffect(() => {
    if (isVisible) {
      requests.forEach(({ id }) => dispatch(markRequestSeen({ id })));
    }
  }, [dispatch, isVisible, requests]);
}
