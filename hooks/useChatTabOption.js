import { useSelector } from "react-redux";

import useTranslation from "./useTranslation";
import { selectIsThreadUnread } from "../state/chat/selectors";

/** Returns the SegmentedControl option of a thread's tab, with an indicator while it is unread. */
export default function useChatTabOption(threadType, threadId) {
  const { t } = useTranslation();
  const isUnread = useSelector((state) => selectIsThreadUnread(state, threadType, threadId));
  const label = t("chat.title");

  return {
    value: "chat",
    label,
    hasIndicator: isUnread,
    accessibilityLabel: isUnread ? t("common.tabs.unread", { name: label }) : label,
  };
}
