/**
 * What a user can do on runs. An action with a `collection` applies to a cached entity for which
 * `isEligible` holds; `buildAction` returns what to dispatch.
 */
import { randomUUID } from "node:crypto";

import { getListViewerNames } from "./relationships";
import { claimPin } from "../../../state/board/thunks";
import {
  addItems,
  answerProposal,
  removeItem,
  restoreItem,
  updateItem,
} from "../../../state/runs/itemMutations";
import {
  cancelSurprise,
  createSurprise,
  declineRequest,
  deliverRequest,
  markRequestSeen,
} from "../../../state/runs/requestMutations";
import { cancelRun, createRun, finishRun, updateRun } from "../../../state/runs/runMutations";
import { DAY_MS } from "../../../utils/dates";

const isUnfinished = (run) => Boolean(run) && !["done", "cancelled"].includes(run.status);
const isOwnUnfinishedRun = (run, { userId }) => isUnfinished(run) && run.runnerId === userId;
const isOpenForRunner = (request, { userId }) =>
  request.status === "open" && request.runnerId === userId;

function getItemRun(item, { device }) {
  return device.getEntity("runs", device.getEntity("requests", item.requestId)?.runId);
}

function createItemText(item, { device, ledger, getName }) {
  const { runnerId, requesterId } = device.getEntity("requests", item.requestId);
  return ledger.createSecretText([getName(runnerId), ...getListViewerNames(getName(requesterId))]);
}

const OWN_RUN = { collection: "runs", isEligible: isOwnUnfinishedRun };
const OPEN_ITEM = {
  collection: "items",
  isEligible: (item, context) => !item.surprise && isUnfinished(getItemRun(item, context)),
};
const ITEM_TO_SHOP = {
  collection: "items",
  isEligible: (item, context) =>
    !item.surprise && isOwnUnfinishedRun(getItemRun(item, context), context),
};

export default {
  createRun: {
    weight: 2,
    buildAction: ({ device, random }) =>
      createRun({
        id: randomUUID(),
        chainName: "Corner Market",
        circleIds: device.listEntities("circles").map(({ id }) => id),
        etaMinutes: 30,
        ...(random.drawBoolean(0.15) && {
          scheduledFor: new Date(Date.now() + DAY_MS).toISOString(),
        }),
      }),
  },
  updateRun: {
    ...OWN_RUN,
    buildAction: ({ random }, { id }) =>
      updateRun({
        id,
        ...random.drawElement([
          { status: "live" },
          { status: "arrived" },
          { departed: true },
          { acceptsRequests: false },
        ]),
      }),
  },
  finishRun: { ...OWN_RUN, weight: 5, buildAction: (_context, { id }) => finishRun({ id }) },
  cancelRun: { ...OWN_RUN, buildAction: (_context, { id }) => cancelRun({ id }) },
  addItems: {
    weight: 10,
    collection: "runs",
    isEligible: isUnfinished,
    buildAction({ ledger, name, getName }, run) {
      const audience = [getName(run.runnerId), ...getListViewerNames(name)];
      const buildItem = () => ({ id: randomUUID(), text: ledger.createSecretText(audience) });
      return addItems({ runId: run.id, items: [buildItem(), buildItem()] });
    },
  },
  addItemForMember: {
    ...OWN_RUN,
    weight: 2,
    buildAction({ device, ledger, random, name, getName }, run) {
      const requesterId = random.drawElement([device.user, ...device.listEntities("users")]).id;
      const text = ledger.createSecretText([name, ...getListViewerNames(getName(requesterId))]);
      return addItems({ runId: run.id, requesterId, items: [{ id: randomUUID(), text }] });
    },
  },
  requestListEntry: {
    weight: 3,
    collection: "runs",
    isEligible: (run, { device }) =>
      isUnfinished(run) && device.listEntities("listEntries").length > 0,
    buildAction({ device, ledger, random, getName }, run) {
      const { id: listEntryId, text } = random.drawElement(device.listEntities("listEntries"));
      ledger.allowAudience(text, [getName(run.runnerId)]);
      return addItems({ runId: run.id, items: [{ id: randomUUID(), text, listEntryId }] });
    },
  },
  claimPin: {
    weight: 4,
    collection: "runs",
    isEligible: (run, context) =>
      isOwnUnfinishedRun(run, context) && context.device.listEntities("boardPins").length > 0,
    buildAction: ({ device, random }, run) =>
      claimPin({ pinId: random.drawElement(device.listEntities("boardPins")).id, runId: run.id }),
  },
  checkItem: {
    ...ITEM_TO_SHOP,
    weight: 24,
    buildAction: ({ random }, { id }) =>
      updateItem({ id, checked: random.drawBoolean(0.9), priceCents: random.drawInteger(2000) }),
  },
  proposeReplacement: {
    ...ITEM_TO_SHOP,
    weight: 3,
    buildAction: (context, item) =>
      updateItem({ id: item.id, soldOut: true, proposalText: createItemText(item, context) }),
  },
  substituteItem: {
    ...ITEM_TO_SHOP,
    weight: 2,
    buildAction: (context, item) =>
      updateItem({ id: item.id, substituteText: createItemText(item, context) }),
  },
  answerProposal: {
    weight: 12,
    collection: "items",
    isEligible: (item, { device, userId }) =>
      item.proposalStatus === "pending" &&
      device.getEntity("requests", item.requestId)?.requesterId === userId,
    buildAction: ({ random }, { id, proposalText }) =>
      answerProposal({
        id,
        proposalText,
        proposalStatus: random.drawElement(["accepted", "declined"]),
      }),
  },
  editItem: {
    ...OPEN_ITEM,
    weight: 3,
    buildAction: (context, item) =>
      updateItem({
        id: item.id,
        [context.random.drawElement(["text", "note"])]: createItemText(item, context),
      }),
  },
  removeItem: { ...OPEN_ITEM, weight: 2, buildAction: (_context, { id }) => removeItem({ id }) },
  removeAndRestoreItem: {
    ...OPEN_ITEM,
    buildAction: (_context, item) => (dispatch) => {
      dispatch(removeItem({ id: item.id }));
      dispatch(restoreItem(item));
    },
  },
  reviewRequest: {
    weight: 3,
    collection: "requests",
    isEligible: (request, context) => !request.surprise && isOpenForRunner(request, context),
    buildAction: ({ random }, { id }) =>
      random.drawElement([markRequestSeen, declineRequest])({ id }),
  },
  deliverRequest: {
    weight: 10,
    collection: "requests",
    isEligible: (request, context) =>
      isOpenForRunner(request, context) && (request.surprise || request.completedAt),
    buildAction({ ledger, name, getName, surpriseTexts }, { id, requesterId }) {
      const recipientName = getName(requesterId);
      surpriseTexts
        .filter(
          (surprise) => surprise.giverName === name && surprise.recipientName === recipientName,
        )
        .forEach(({ text }) => ledger.allowAudience(text, [recipientName]));
      return deliverRequest({ id });
    },
  },
  createSurprise: {
    collection: "users",
    buildAction(context, recipient) {
      const { device, ledger, name, getName, surpriseTexts } = context;
      const text = ledger.createSecretText([name]);
      const run = device
        .listEntities("runs")
        .find((candidate) => isOwnUnfinishedRun(candidate, context));
      surpriseTexts.push({ text, giverName: name, recipientName: getName(recipient.id) });
      return createSurprise({ id: randomUUID(), recipientId: recipient.id, text, runId: run?.id });
    },
  },
  cancelSurprise: {
    weight: 3,
    collection: "requests",
    isEligible: (request, context) => request.surprise && isOpenForRunner(request, context),
    buildAction: (_context, { id }) => cancelSurprise({ id }),
  },
};
