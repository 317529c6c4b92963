import { useEffect, useEffectEvent } from "react";
import { useDispatch } from "react-redux";

import useAsyncAction from "../../hooks/useAsyncAction";
import { loadReceipt } from "../../state/settlements/archive";
import ErrorView from "../common/ErrorView";
import SkeletonRows from "../common/SkeletonRows";
import UnavailableView from "../common/UnavailableView";

/** Fetches a receipt that is not cached, such as one opened from an old notification. */
export default function ReceiptLoader({ requestId }) {
  const dispatch = useDispatch();
  const { runAction, error, errorMessage } = useAsyncAction(() => dispatch(loadReceipt(requestId)));
  const startLoading = useEffectEvent(runAction);

  useEffect(() => {
    startLoading();
  }, [requestId]);

  if (!error) {
    return <SkeletonRows />;
  }
  return error.code === "notFound" ? (
    <UnavailableView entityName="receipt" />
  ) : (
    <ErrorView message={errorMessage} onRetry={runAction} />
  );
}
