import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { loadLatestMessages } from "../state/chat/paging";
import {
  selectHistory,
  selectHistoryCacheKey,
  selectReportedSequence,
  selectThreadSubject,
} from "../state/chat/selectors";
import {
  selectIsForeground,
  selectIsOffline,
  selectIsSocketConnected,
} from "../state/sync/connection";

function selectCanLoad(state, threadKey) {
  const subject = selectThreadSubject(state, threadKey);
  // The server does not know a circle or run whose creation is still queued.
  const isSubjectUnsent = subject !== undefined && !subject.version;
  return selectIsForeground(state) && !selectIsOffline(state) && !isSubjectUnsent;
}

/** Fetches missed messages on opening, on reconnecting, and when a sync reports a newer one. */
export default function useThreadCatchUp(threadKey) {
  const dispatch = useDispatch();
  const canLoad = useSelector((state) => selectCanLoad(state, threadKey));
  const isLoaded = useSelector((state) => selectHistory(state, threadKey).isLoaded);
  const reportedSequence = useSelector((state) => selectReportedSequence(state, threadKey));
  const cacheKey = useSelector(selectHistoryCacheKey);
  const isSocketConnected = useSelector(selectIsSocketConnected);
  const [error, setError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (canLoad) {
      dispatch(loadLatestMessages(threadKey)).then(() => setError(null), setError);
    }
  }, [dispatch, threadKey, canLoad, isSocketConnected, reportedSequence, cacheKey, retryCount]);

  function retryLoading() {
    setError(null);
    setRetryCount(retryCount + 1);
  }

  return { isLoading: canLoad && !isLoaded && !error, error: canLoad ? error : null, retryLoading };
}
