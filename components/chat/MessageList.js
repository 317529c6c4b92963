import { useMemo } from "react";
import { ActivityIndicator, FlatList, StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import MessageRow from "./MessageRow";
import { SCREEN_CONTENT_PADDING, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { loadOlderMessages } from "../../state/chat/paging";
import { selectHistory, selectThreadMessages } from "../../state/chat/selectors";
import { buildMessageRows } from "../../utils/messages";
import ErrorBanner from "../common/ErrorBanner";

// A new message scrolls into view only for a reader who is already at the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export default function MessageList({ ref, threadKey, onSelect }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const messages = useSelector((state) => selectThreadMessages(state, threadKey));
  const hasOlder = useSelector((state) => selectHistory(state, threadKey).hasOlder);
  const paging = useAsyncAction(() => dispatch(loadOlderMessages(threadKey)));
  const rows = useMemo(() => buildMessageRows(messages), [messages]);

  const pagingStatus = paging.error ? (
    <ErrorBanner
      message={t("chat.loadOlderFailed")}
      actionLabel={t("common.retry")}
      onAction={paging.runAction}
    />
  ) : (
    <ActivityIndicator accessible accessibilityLabel={t("common.loading")} color={colors.accent} />
  );

  return (
    <FlatList
      ref={ref}
      inverted
      aria-label={t("chat.messages")}
      data={rows}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item: row }) => <MessageRow {...row} onSelect={onSelect} />}
      ListFooterComponent={hasOlder ? pagingStatus : null}
      onEndReached={hasOlder && !paging.error ? paging.runAction : undefined}
      initialNumToRender={16}
      windowSize={9}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its bottom padding is at the top of the screen.
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SCREEN_CONTENT_PADDING.paddingTop,
  },
});
