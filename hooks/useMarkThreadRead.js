import { useLayoutEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import useIsScreenVisible from "./useIsScreenVisible";
import { markThreadRead } from "../state/chat/mutations";
import { selectLastConfirmedSequence, selectUnreadCount } from "../state/chat/selectors";
import { parseThreadKey } from "../utils/messages";

/** Marks the thread as read while it is on screen, before any unread indicator is painted. */
export default function useMarkThreadRead(threadKey) {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const isUnread = useSelector((state) => selectUnreadCount(state, threadKey) > 0);
  const sequence = useSelector((state) => selectLastConfirmedSequence(state, threadKey));

  useLayoutEffect(() => {
    if (isVisible && isUnread) {
      dispatch(markThreadRead({ ...parseThreadKey(threadKey), sequence }));
    }
  }, [dispatch, threadKey, isVisible, isUnread, sequence]);
}
