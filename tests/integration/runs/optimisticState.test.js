import { randomUUID } from "node:crypto";

import * as mutations from "../../../state/runs/mutations";
import { selectRunById } from "../../../state/runs/selectors";
import { selectQueuedMutations, selectRejections } from "../../../state/sync/selectors";
import { reconnectDevice, startRunDevices } from "../../support/runDevices";

const SERVER_ONLY_FIELDS = ["version", "pendingSync"];

/** Timestamps come from two clocks, so only their presence is compared. */
function normalizeEntity(entity) {
  const fields = Object.entries(entity)
    .filter(([name]) => !SERVER_ONLY_FIELDS.includes(name))
    .map(([name, value]) => [name, /(At|For)$/.test(name) ? value !== null : value]);
  return [entity.id, Object.fromEntries(fields)];
}

function describeCollections(device, collectionNames) {
  return collectionNames.map((name) =>
    Object.fromEntries(device.listEntities(name).map(normalizeEntity)),
  );
}

const buildSurprise = ({ member }, fields) =>
  mutations.createSurprise({
    id: randomUUID(),
    recipientId: member.user.id,
    text: "Chai",
    ...fields,
  });

const ACTION_BUILDERS = {
  "arriving and leaving": ({ runId: id }) => [
    mutations.updateRun({ id, status: "arrived" }),
    mutations.updateRun({ id, departed: true, acceptsRequests: false }),
  ],
  "scheduling a run": ({ runner }) => [
    mutations.createRun({
      id: randomUUID(),
      chainName: "Oak Pharmacy",
      circleIds: runner.listEntities("circles").map(({ id }) => id),
      etaMinutes: 10,
      scheduledFor: new Date(Date.now() + 3_600_000).toISOString(),
    }),
  ],
  "adding items for a member": ({ runId, requestId, member }) => [
    mutations.addItems({
      runId,
      requesterId: member.user.id,
      items: [{ id: randomUUID(), text: "Jam" }],
    }),
    mutations.markRequestSeen({ id: requestId }),
  ],
  "proposing a replacement": ({ itemIds: [id] }) => [
    mutations.updateItem({ id, proposalText: "Duck eggs" }),
  ],
  "declining a list": ({ requestId: id }) => [mutations.declineRequest({ id })],
  "finishing with an own list": ({ runId, itemIds: [id] }) => [
    mutations.updateRun({ id: runId, status: "arrived" }),
    mutations.addItems({ runId, items: [{ id: randomUUID(), text: "Limes" }] }),
    mutations.updateItem({ id, substituteText: "Tofu", priceCents: 300 }),
    mutations.finishRun({ id: runId }),
  ],
  "finishing with nothing checked": ({ runId }) => [
    mutations.addItems({ runId, items: [{ id: randomUUID(), text: "Limes" }] }),
    mutations.finishRun({ id: runId }),
  ],
  "delivering a list with a surprise": (context) => [
    buildSurprise(context, { runId: context.runId }),
    mutations.updateRun({ id: context.runId, status: "arrived" }),
    mutations.updateItem({ id: context.itemIds[0], checked: true }),
    mutations.finishRun({ id: context.runId }),
    mutations.deliverRequest({ id: context.requestId }),
  ],
  "delivering a surprise without a run": (context) => {
    const id = randomUUID();
    return [buildSurprise(context, { id }), mutations.deliverRequest({ id })];
  },
  "cancelling a surprise": (context) => {
    const id = randomUUID();
    return [buildSurprise(context, { id }), mutations.cancelSurprise({ id })];
  },
};

test.each(Object.entries(ACTION_BUILDERS))(
  "%s shows offline what the server later confirms",
  async (_description, buildActions) => {
    const context = await startRunDevices(["Eggs", "Bread"]);
    const { runner } = context;
    const describeState = () => describeCollections(runner, ["runs", "requests", "items"]);
    runner.setNetwork("offline");
    buildActions(context).forEach((action) => runner.dispatch(action));
    const offlineState = describeState();

    await reconnectDevice(runner);

    expect(selectQueuedMutations(runner.getState())).toEqual([]);
    expect(selectRejections(runner.getState())).toEqual([]);
    expect(offlineState).toEqual(describeState());
  },
);

test("the first item checked offline shows the run as shopping", async () => {
  const { runner, runId, itemIds } = await startRunDevices(["Eggs"]);
  runner.setNetwork("offline");

  runner.dispatch(mutations.updateItem({ id: itemIds[0], checked: true }));

  expect(selectRunById(runner.getState(), runId).status).toBe("shopping");
});

test("checking an item after its proposal is accepted records the substitute", async () => {
  const { runner, member, itemIds } = await startRunDevices(["Eggs"]);
  const proposal = { id: itemIds[0], proposalText: "Duck eggs" };
  runner.dispatch(mutations.updateItem(proposal));
  await runner.requestSync();
  member.dispatch(mutations.answerProposal({ ...proposal, proposalStatus: "accepted" }));
  await member.requestSync();
  await runner.requestSync();

  runner.dispatch(mutations.updateItem({ id: proposal.id, checked: true }));

  expect(runner.getEntity("items", proposal.id).substituteText).toBe("Duck eggs");
});

test("a requester's new text reopens a sold-out item while offline", async () => {
  const { runner, member, itemIds } = await startRunDevices(["Eggs"]);
  const [id] = itemIds;
  runner.dispatch(mutations.updateItem({ id, proposalText: "Duck eggs" }));
  await runner.requestSync();
  await member.requestSync();
  member.setNetwork("offline");

  member.dispatch(mutations.updateItem({ id, text: "Tofu" }));

  expect(member.getEntity("items", id)).toMatchObject({ soldOut: false, proposalStatus: null });
});
