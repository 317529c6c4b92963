import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { joinThread } from "../state/chat/joinThread";
import { selectIsFriend } from "../state/circles/selectors";
import { selectIsSocketConnected } from "../state/sync/connection";
import { selectCollection } from "../state/sync/selectors";

/** A direct thread follows the cached friendship; for the others, the server's `join` decides. */
export default function useIsThreadReadOnly(threadType, threadId) {
  const dispatch = useDispatch();
  const isSocketConnected = useSelector(selectIsSocketConnected);
  const circles = useSelector((state) => selectCollection(state, "circles"));
  const isFriend = useSelector((state) => selectIsFriend(state, threadId));
  const [isReadOnly, setIsReadOnly] = useState(false);

  useEffect(() => {
    if (isSocketConnected && threadType !== "direct") {
      dispatch(joinThread(threadId)).then(
        (access) => setIsReadOnly(access.isReadOnly),
        // The composer stays: a rejected message reports the reason and returns its text.
        () => setIsReadOnly(false),
      );
    }
  }, [dispatch, threadType, threadId, isSocketConnected, circles]);

  return threadType === "direct" ? !isFriend : isReadOnly;
}
