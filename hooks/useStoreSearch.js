import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { getStores } from "../api/stores";
import { sendApiRequest } from "../state/apiRequests";
import { selectCachedStores, selectRecentStoreChoices } from "../state/stores/selectors";
import { searchChains } from "../utils/chainCatalogue";
import { filterByName, isStoreNameTooLong, rankChoices } from "../utils/storeChoices";

const DEBOUNCE_MS = 200;
const EMPTY_RESPONSE = { chains: [], stores: [] };

/**
 * Returns the StoreChoices that match `query`. Cached stores and the bundled chains match at once
 * and offline; the server's results join them when they arrive.
 */
export default function useStoreSearch(query, position) {
  const dispatch = useDispatch();
  const recentChoices = useSelector(selectRecentStoreChoices);
  const cachedStores = useSelector(selectCachedStores);
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState(EMPTY_RESPONSE);
  const requestKey = JSON.stringify([query, position, attemptCount]);

  useEffect(() => {
    let isCurrent = true;

    async function loadResult() {
      const canSearch = query ? !isStoreNameTooLong(query) : Boolean(position);
      const response = canSearch
        ? await dispatch(sendApiRequest(getStores({ query, position }))).catch(() => null)
        : EMPTY_RESPONSE;
      if (isCurrent) {
        setResult({ ...(response ?? EMPTY_RESPONSE), requestKey, hasFailed: !response });
      }
    }

    const timer = setTimeout(loadResult, query ? DEBOUNCE_MS : 0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, query, position, requestKey]);

  const isLoading = result.requestKey !== requestKey;
  const choices = useMemo(() => {
    // While the next response loads, the previous one's stores that still match stay listed.
    const serverStores = isLoading ? filterByName(result.stores, query) : result.stores;
    return rankChoices({
      query,
      recentChoices: filterByName(recentChoices, query),
      stores: [...serverStores, ...filterByName(cachedStores, query)],
      chains: [...searchChains(query), ...(isLoading ? [] : result.chains)],
      position,
    });
  }, [result, isLoading, query, position, recentChoices, cachedStores]);

  return {
    choices,
    isLoading,
    hasFailed: !isLoading && result.hasFailed,
    retrySearch: () => setAttemptCount(attemptCount + 1),
  };
}
