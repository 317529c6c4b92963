/** The actions that need no run. See runActions.js for the format. */
import { randomUUID } from "node:crypto";

import { getFriendNames, getListViewerNames } from "./relationships";
import { updateProfile } from "../../../state/account/mutations";
import { createPin, deletePin, updatePin } from "../../../state/board/mutations";
import { createMessage, markThreadRead } from "../../../state/chat/mutations";
import { createCircle, renameCircle, setCircleMuted } from "../../../state/circles/mutations";
import { removeFavourite, setFavourite } from "../../../state/favourites/mutations";
import { updateBuddy } from "../../../state/media/mutations";
import { markNotificationsRead } from "../../../state/notifications/mutations";
import {
  checkListEntry,
  createListEntries,
  deleteListEntries,
  updateListEntry,
} from "../../../state/shoppingList/mutations";
import { createStore, removeStore, updateStore } from "../../../state/stores/mutations";
import { buildBranchChoice } from "../../../utils/storeChoices";

const OWN_PIN = { collection: "boardPins", isEligible: (pin, { userId }) => pin.userId === userId };

const createListText = ({ ledger, name }) => ledger.createSecretText(getListViewerNames(name));
const createFriendText = ({ ledger, name }) => ledger.createSecretText(getFriendNames(name));
const createCircleText = ({ ledger, getMemberNames }, circleId) =>
  ledger.createSecretText(getMemberNames(circleId));

export default {
  createListEntry: {
    weight: 3,
    buildAction(context) {
      const storeTag = context.random.drawElement([null, "Corner Market"]);
      return createListEntries({
        entries: [{ id: randomUUID(), text: createListText(context), storeTag }],
      });
    },
  },
  updateListEntry: {
    weight: 2,
    collection: "listEntries",
    buildAction: (context, { id, done }) =>
      context.random.drawElement([
        checkListEntry({ id, done: !done }),
        updateListEntry({ id, text: createListText(context) }),
      ]),
  },
  deleteListEntry: {
    collection: "listEntries",
    buildAction: (_context, { id }) => deleteListEntries({ ids: [id] }),
  },
  createPin: {
    weight: 2,
    collection: "circles",
    buildAction: (context, { id: circleId }) =>
      createPin({ id: randomUUID(), circleId, text: createCircleText(context, circleId) }),
  },
  updatePin: {
    ...OWN_PIN,
    buildAction: (context, { id, circleId }) =>
      updatePin({ id, text: createCircleText(context, circleId) }),
  },
  deletePin: { ...OWN_PIN, buildAction: (_context, { id }) => deletePin({ id }) },
  sendCircleMessage: {
    collection: "circles",
    buildAction: (context, { id: threadId }) =>
      createMessage({
        id: randomUUID(),
        threadType: "circle",
        threadId,
        body: createCircleText(context, threadId),
      }),
  },
  sendRunMessage: {
    collection: "runs",
    buildAction: (context, { id: threadId }) =>
      createMessage({
        id: randomUUID(),
        threadType: "run",
        threadId,
        body: createFriendText(context),
      }),
  },
  sendDirectMessage: {
    collection: "users",
    buildAction: ({ ledger, name, getName }, { id: threadId }) =>
      createMessage({
        id: randomUUID(),
        threadType: "direct",
        threadId,
        body: ledger.createSecretText([name, getName(threadId)]),
      }),
  },
  markThreadRead: {
    collection: "threads",
    isEligible: (thread) => thread.lastMessage,
    buildAction: (_context, { threadType, threadId, lastMessage }) =>
      markThreadRead({ threadType, threadId, sequence: lastMessage.sequence }),
  },
  markNotificationRead: {
    collection: "notifications",
    buildAction: (_context, { id }) => markNotificationsRead({ ids: [id] }),
  },
  editCircles: {
    collection: "circles",
    buildAction: (context, { id }) =>
      context.random.drawElement([
        renameCircle({ id, name: createCircleText(context, id) }),
        setCircleMuted({ circleId: id, muted: true }),
        createCircle({ id: randomUUID(), name: context.ledger.createSecretText([context.name]) }),
      ]),
  },
  editProfile: {
    buildAction: (context) =>
      context.random.drawElement([
        updateProfile({ address: createFriendText(context) }),
        updateBuddy({ buddyKind: "builtin", buddyUri: "fox" }),
      ]),
  },
  createStore: {
    buildAction: () =>
      createStore({ id: randomUUID(), chainName: "Farm stand", lat: 37.7, lon: -122.4 }),
  },
  editStore: {
    collection: "stores",
    isEligible: (store, { userId }) => store.creatorId === userId,
    buildAction: ({ random }, { id }) =>
      random.drawElement([
        updateStore({ id, chainName: "Farm shop", lat: 37.8 }),
        removeStore({ id }),
      ]),
  },
  editFavourite: {
    weight: 2,
    collection: "stores",
    buildAction: (context, store) =>
      context.random.drawElement([
        setFavourite({
          slot: "drink",
          item: createFriendText(context),
          ...buildBranchChoice(store),
        }),
        removeFavourite({ slot: "drink" }),
      ]),
  },
};
