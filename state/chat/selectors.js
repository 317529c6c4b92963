import { createSelector } from "@reduxjs/toolkit";

import { EMPTY_HISTORY } from "./histories";
import { createMessage } from "./mutations";
import { EMPTY_ARRAY, groupBy } from "../../utils/arrays";
import { getThreadKey, mergeMessages, parseThreadKey } from "../../utils/messages";
import { selectIsCircleMuted } from "../circles/selectors";
import { selectUserId } from "../session";
import { selectIsForeground } from "../sync/connection";
import { selectCollection, selectEntity, selectQueuedMutations } from "../sync/selectors";

const SUBJECT_BY_THREAD_TYPE = {
  circle: { collection: "circles", titleField: "name" },
  run: { collection: "runs", titleField: "chainName" },
  direct: { collection: "users", titleField: "displayName" },
};

const selectThread = (state, threadKey) => selectEntity(state, "threads", threadKey);
const selectRecentMessages = (state, threadKey) =>
  state.recentMessages.byThreadKey[threadKey] ?? EMPTY_ARRAY;

export const selectHistory = (state, threadKey) =>
  state.messageHistories.byThreadKey[threadKey] ?? EMPTY_HISTORY;

export const selectHistoryCacheKey = (state) => state.messageHistories.cacheKey;

/** Selects the circle, run or user that the thread belongs to, if it is cached. */
export function selectThreadSubject(state, threadKey) {
  const { threadType, threadId } = parseThreadKey(threadKey);
  return selectEntity(state, SUBJECT_BY_THREAD_TYPE[threadType].collection, threadId);
}

export function selectThreadTitle(state, threadKey) {
  const { titleField } = SUBJECT_BY_THREAD_TYPE[parseThreadKey(threadKey).threadType];
  return (
    selectThreadSubject(state, threadKey)?.[titleField] ?? selectThread(state, threadKey)?.title
  );
}

/** Selects the sequence of the newest message that the server has reported for the inbox. */
export const selectReportedSequence = (state, threadKey) =>
  selectThread(state, threadKey)?.lastMessage?.sequence ?? 0;

const selectConfirmedMessages = createSelector(
  [selectHistory, selectRecentMessages, selectThread],
  (history, recentMessages, thread) => {
    const messages = history.isLoaded
      ? history.messages
      : mergeMessages(recentMessages, history.messages);
    return thread?.lastMessage ? mergeMessages(messages, [thread.lastMessage]) : messages;
  },
);

export const selectLastConfirmedSequence = (state, threadKey) =>
  selectConfirmedMessages(state, threadKey).at(-1)?.sequence;

const selectPendingMessagesByThreadKey = createSelector([selectQueuedMutations], (mutations) => {
  const messages = mutations
    .filter(({ type }) => type === createMessage.mutationType)
    .map(({ payload, userId, editedAt }) => ({
      ...payload,
      senderId: userId,
      sentAt: editedAt,
      pendingSync: true,
    }));
  return groupBy(messages, getThreadKey);
});

/** Selects a thread's messages, oldest first, followed by the user's unsent ones. */
export const selectThreadMessages = createSelector(
  [
    selectConfirmedMessages,
    (state, threadKey) => selectPendingMessagesByThreadKey(state)[threadKey] ?? EMPTY_ARRAY,
  ],
  (messages, pendingMessages) => [
    ...messages,
    ...pendingMessages.filter((pending) => !messages.some(({ id }) => id === pending.id)),
  ],
);

/** Selects the server's unread count plus the messages that have arrived since it was computed. */
export const selectUnreadCount = createSelector(
  [selectThread, selectReportedSequence, selectConfirmedMessages, selectUserId],
  (thread, reportedSequence, messages, userId) => {
    const lastOwnMessage = messages.filter(({ senderId }) => senderId === userId).at(-1);
    const readSequence = Math.max(thread?.lastReadSequence ?? 0, lastOwnMessage?.sequence ?? 0);
    const reportedCount = readSequence < reportedSequence ? thread.unreadCount : 0;
    const countedSequence = Math.max(readSequence, reportedSequence);
    return reportedCount + messages.filter(({ sequence }) => sequence > countedSequence).length;
  },
);

export const selectIsThreadUnread = (state, threadType, threadId) =>
  selectUnreadCount(state, getThreadKey({ threadType, threadId })) > 0;

const selectKnownThreadKeys = createSelector(
  [
    (state) => selectCollection(state, "threads"),
    (state) => state.recentMessages.byThreadKey,
    (state) => state.messageHistories.byThreadKey,
    selectPendingMessagesByThreadKey,
  ],
  (...sources) => [...new Set(sources.flatMap(Object.keys))],
);

export const selectHasUnreadMessages = (state) =>
  selectKnownThreadKeys(state).some((threadKey) => selectUnreadCount(state, threadKey) > 0);

/** Selects the keys of the threads that have messages, latest first. Compare with shallowEqual. */
export function selectInboxThreadKeys(state) {
  return selectKnownThreadKeys(state)
    .flatMap((threadKey) => selectThreadMessages(state, threadKey).slice(-1))
    .sort((first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt))
    .map(getThreadKey);
}

export function selectShouldAnnounceMessage(state, { threadType, threadId }) {
  const circleIds =
    threadType === "run" ? (selectEntity(state, "runs", threadId)?.circleIds ?? []) : [threadId];
  const isMuted = circleIds.length > 0 && circleIds.every((id) => selectIsCircleMuted(state, id));
  return !isMuted && selectIsForeground(state) && selectIsThreadUnread(state, threadType, threadId);
}
