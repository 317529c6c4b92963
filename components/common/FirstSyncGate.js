import { useDispatch, useSelector } from "react-redux";

import ErrorView from "./ErrorView";
import SkeletonRows from "./SkeletonRows";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { requestSync } from "../../state/apiRequests";
import { selectSyncErrorCode } from "../../state/sync/connection";
import { selectHasSnapshot } from "../../state/sync/selectors";

/** Wraps an empty state: until the account's first sync, "empty" only means "not loaded yet". */
export default function FirstSyncGate({ children }) {
  const dispatch = useDispatch();
  const { translateError } = useTranslation();
  const hasSnapshot = useSelector(selectHasSnapshot);
  const errorCode = useSelector(selectSyncErrorCode);
  const { runAction, isRunning } = useAsyncAction(() => dispatch(requestSync()));

  if (hasSnapshot) {
    return children;
  }
  if (errorCode) {
    return (
      <ErrorView
        message={translateError({ code: errorCode })}
        isRetrying={isRunning}
        onRetry={runAction}
      />
    );
  }
  return <SkeletonRows />;
}
