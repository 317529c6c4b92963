import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import MessageActions from "./MessageActions";
import MessageComposer from "./MessageComposer";
import MessageList from "./MessageList";
import SkeletonMessages from "./SkeletonMessages";
import { SCREEN_CONTENT_PADDING, SPACING } from "../../config/theme";
import useIsThreadReadOnly from "../../hooks/useIsThreadReadOnly";
import useMarkThreadRead from "../../hooks/useMarkThreadRead";
import useMessageAnnouncement from "../../hooks/useMessageAnnouncement";
import usePeriodicSync from "../../hooks/usePeriodicSync";
import useThreadCatchUp from "../../hooks/useThreadCatchUp";
import useTranslation from "../../hooks/useTranslation";
import { selectThreadMessages } from "../../state/chat/selectors";
import { getThreadKey } from "../../utils/messages";
import Banner from "../common/Banner";
import EmptyView from "../common/EmptyView";
import ErrorBanner from "../common/ErrorBanner";
import ErrorView from "../common/ErrorView";

/** A thread's messages and composer, as the child of a `<Screen isScrollable={false}>`. */
export default function ThreadView({ threadType, threadId }) {
  const threadKey = getThreadKey({ threadType, threadId });
  const { t, translateError } = useTranslation();
  const hasMessages = useSelector((state) => selectThreadMessages(state, threadKey).length > 0);
  const { isLoading, error, retryLoading } = useThreadCatchUp(threadKey);
  const isReadOnly = useIsThreadReadOnly(threadType, threadId);
  const [selection, setSelection] = useState(null);
  const listRef = useRef(null);
  useMarkThreadRead(threadKey);
  useMessageAnnouncement(threadKey);
  usePeriodicSync(true);

  if (error?.code === "notFound") {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        <EmptyView
          emoji=":closed-mailbox-with-lowered-flag:"
          satellites={[":locked:", ":houses:", ":speech-balloon:"]}
          title={t("chat.unavailable.title")}
          message={t("chat.unavailable.message")}
        />
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      {hasMessages ? (
        <MessageList ref={listRef} threadKey={threadKey} onSelect={setSelection} />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          {isLoading && <SkeletonMessages />}
          {error && <ErrorView message={translateError(error)} onRetry={retryLoading} />}
          {!isLoading && !error && (
            <EmptyView
              emoji=":waving-hand:"
              satellites={[":speech-balloon:", ":hot-beverage:", ":red-heart:"]}
              illustrationSize={168}
              title={t("chat.empty.title")}
              message={t(`chat.empty.${threadType}`)}
            />
          )}
        </ScrollView>
      )}
      <View style={styles.footer}>
        <ErrorBanner
          message={hasMessages && error && t("chat.loadFailed")}
          actionLabel={t("common.retry")}
          onAction={retryLoading}
        />
        {isReadOnly ? (
          <Banner tone="neutral" icon="lock-closed-outline" message={t("chat.readOnly")} />
        ) : (
          <MessageComposer
            threadKey={threadKey}
            onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        )}
      </View>
      {selection && <MessageActions selection={selection} onChange={setSelection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  placeholder: { ...SCREEN_CONTENT_PADDING, flexGrow: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
