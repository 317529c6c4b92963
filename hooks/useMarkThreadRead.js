import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { markThreadRead } from "../state/chat/mutations";
import { selectLastConfirmedSequence, selectUnreadCount } from "../state/chat/selectors";
import { selectIsForeground } from "../state/sync/connection";
import { parseThreadKey } from "../utils/messages";

/** Marks the thread as read while it is on screen, before any unread indicator is painted. */
export default function useMarkThreadRead(threadKey) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isUnread = useSelector((state) => selectUnreadCount(state, threadKey) > 0);
  const sequence = useSelector((state) => selectLastConfirmedSequence(state, threadKey));

  useLayoutEffect(() => {
    if (isFocused && isForeground && isUnread) {
      dispatch(markThreadRead({ ...parseThreadKey(threadKey), sequence }));
    }
  }, [dispatch, threadKey, isFocused, isForeground, isUnread, sequence]);
}
