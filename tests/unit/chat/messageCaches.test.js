import { latestPageReceived, olderPageReceived } from "../../../state/chat/actions";
import historiesReducer from "../../../state/chat/histories";
import recentMessagesReducer from "../../../state/chat/recentMessages";
import { snapshotReceived, socketEventReceived } from "../../../state/sync/actions";
import { buildMessage, THREAD_KEY } from "../../support/chat";
import { CIRCLE } from "../../support/users";

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

function createEvent(sequence, fields) {
  return socketEventReceived({ event: "message:new", data: buildMessage(sequence, fields) });
}

function createPage(sequences, fields) {
  const messages = sequences.map((sequence) => buildMessage(sequence));
  return { threadKey: THREAD_KEY, after: 0, hasOlder: false, messages, ...fields };
}

function createSnapshot(fields) {
  return snapshotReceived({ snapshot: { circles: [CIRCLE], messageCacheKey: "first", ...fields } });
}

function reduceHistory(actions) {
  const history = actions.reduce(historiesReducer, undefined).byThreadKey[THREAD_KEY];
  return { ...history, sequences: history.messages.map(({ sequence }) => sequence) };
}

test("orders and deduplicates messages from events and pages", () => {
  const actions = [createEvent(3), createEvent(2), latestPageReceived(createPage([1, 2]))];

  expect(reduceHistory(actions).sequences).toEqual([1, 2, 3]);
});

test("does not advance the catch-up cursor past a lost event", () => {
  const actions = [latestPageReceived(createPage([1])), createEvent(3)];

  expect(reduceHistory(actions).syncedSequence).toBe(1);
});

test("drops earlier messages when a catch-up page does not reach them", () => {
  const history = reduceHistory([
    latestPageReceived(createPage([1])),
    latestPageReceived(createPage([80, 81], { after: 1, hasOlder: true })),
  ]);

  expect(history).toMatchObject({ sequences: [80, 81], hasOlder: true });
});

test("ignores an older page that is not adjacent to the history", () => {
  const history = reduceHistory([
    latestPageReceived(createPage([80], { hasOlder: true })),
    olderPageReceived(createPage([1], { before: 2 })),
  ]);

  expect(history.sequences).toEqual([80]);
});

test("keeps the persisted messages under Android's row limit", () => {
  const events = Array.from({ length: 3000 }, (_value, index) =>
    createEvent(index, { threadId: `circle-${Math.floor(index / 100)}`, body: "🥑".repeat(1000) }),
  );

  const cache = events.reduce(recentMessagesReducer, undefined);

  expect(new Blob([JSON.stringify(cache)]).size).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

describe.each([
  ["persisted", recentMessagesReducer],
  ["in-memory", historiesReducer],
])("the %s cache", (_name, reducer) => {
  function listThreadKeysAfter(snapshotFields) {
    const actions = [createSnapshot(), createEvent(1), createSnapshot(snapshotFields)];
    return Object.keys(actions.reduce(reducer, undefined).byThreadKey);
  }

  test("keeps a thread across a sync", () => {
    expect(listThreadKeysAfter({})).toEqual([THREAD_KEY]);
  });

  test("drops the thread of a circle that the user has left", () => {
    expect(listThreadKeysAfter({ circles: [] })).toEqual([]);
  });

  test("drops the thread of a run whose circles the user has left", () => {
    const actions = [
      createSnapshot({ runs: [{ id: "run-1", circleIds: [CIRCLE.id] }] }),
      createEvent(1, { threadType: "run", threadId: "run-1" }),
      createSnapshot({ runs: [{ id: "run-1", circleIds: [] }], circles: [] }),
    ];

    expect(actions.reduce(reducer, undefined).byThreadKey).toEqual({});
  });

  test("drops every thread when the cache key changes", () => {
    expect(listThreadKeysAfter({ messageCacheKey: "second" })).toEqual([]);
  });
});
