import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { addListener } from "@reduxjs/toolkit";

import createFaultyTransport from "./faultyTransport";
import {
  checkApplicationCounts,
  checkConvergence,
  checkDeletedItems,
  checkOrder,
} from "./invariants";
import createLedger from "./ledger";
import nonRunActions from "./nonRunActions";
import createRandom from "./random";
import { DEVICE_OWNERS, getFriendNames, HOUSEHOLD, MEMBERS_BY_CIRCLE } from "./relationships";
import runActions from "./runActions";
import settlementActions from "./settlementActions";
import { deleteMembership } from "../../../api/circles";
import { postHousehold, postHouseholdAcceptance } from "../../../api/shoppingList";
import { mutationEnqueued, mutationRejected } from "../../../state/sync/actions";
import { selectQueuedMutations } from "../../../state/sync/selectors";
import { createSharedCircle } from "../../support/circles";
import { startDevice, waitUntil } from "../../support/devices";

const STEP_COUNT = 40;
const DISRUPTION_PROBABILITY = 0.1;
const RECONNECTION_PROBABILITY = 0.4;
const MAX_STEP_INTERVAL_MS = 30;
const ACTIONS = Object.values({ ...runActions, ...settlementActions, ...nonRunActions });

function observeQueue(device, ledger) {
  // Read from the queue: a mutation that an effect enqueues reaches this listener before its cause.
  function recordMutation() {
    for (const mutation of selectQueuedMutations(device.getState())) {
      ledger.mutationsById.set(mutation.id, { ...mutation, deviceIndex: device.index });
    }
  }

  // A rejection of a mutation that has left the queue reports only its already claimed items.
  function recordRejection({ payload: { mutation } }, { getOriginalState }) {
    if (selectQueuedMutations(getOriginalState()).some(({ id }) => id === mutation.id)) {
      ledger.rejectedIds.add(mutation.id);
    }
  }

  device.dispatch(addListener({ actionCreator: mutationEnqueued, effect: recordMutation }));
  device.dispatch(addListener({ actionCreator: mutationRejected, effect: recordRejection }));
}

async function startDevices(seed, transportOptions) {
  const emailDomain = `${randomUUID()}.example.com`;
  const devices = [];
  for (const [index, userName] of DEVICE_OWNERS.entries()) {
    const random = createRandom(`${seed}:device${index}`);
    const transport = createFaultyTransport({ ...transportOptions, random, userName });
    const device = await startDevice(userName, {
      email: `${userName}@${emailDomain}`,
      transport,
    });
    transportOptions.ledger.allowAudience(device.user.id, getFriendNames(userName));
    device.index = index;
    observeQueue(device, transportOptions.ledger);
    devices.push(device);
  }
  return devices;
}

/** Creates the circles and the household. Returns the member names by circle id. */
async function createRelationships(devices) {
  const findDevice = (name) => devices.find(({ user }) => user.displayName === name);
  const memberNamesByCircleId = {};
  for (const [circleName, names] of Object.entries(MEMBERS_BY_CIRCLE)) {
    const circle = await createSharedCircle(names.map(findDevice), circleName);
    memberNamesByCircleId[circle.id] = names;
  }
  const [inviter, partner] = HOUSEHOLD.map(findDevice);
  const household = await inviter.sendRequest(
    postHousehold({ id: randomUUID(), inviteeId: partner.user.id }),
  );
  await partner.sendRequest(postHouseholdAcceptance(household.id));
  return memberNamesByCircleId;
}

/** Ana removes Maya, who may receive nothing that is written in the circle from then on. */
async function removeCircleMember({ devices, memberNamesByCircleId }) {
  const [owner, member] = ["Ana", "Maya"].map((name) => devices[DEVICE_OWNERS.indexOf(name)]);
  const [[circleId, names]] = Object.entries(memberNamesByCircleId);
  owner.setNetwork("online");
  await owner.sendRequest(deleteMembership(circleId, member.user.id));
  memberNamesByCircleId[circleId] = names.filter((name) => name !== "Maya");
}

function createActionContext(device, { devices, memberNamesByCircleId, ...simulation }) {
  const { id: userId, displayName: name } = device.user;
  return {
    ...simulation,
    device,
    userId,
    name,
    getName: (id) => devices.find(({ user }) => user.id === id).user.displayName,
    getMemberNames: (circleId) => memberNamesByCircleId[circleId] ?? [name],
  };
}

function dispatchRandomAction(context) {
  const { device, random } = context;
  const choices = ACTIONS.flatMap(
    ({ weight = 1, collection, isEligible = () => true, buildAction }) => {
      const targets = collection
        ? device.listEntities(collection).filter((entity) => isEligible(entity, context))
        : [null];
      return targets.length > 0 ? Array(weight).fill({ buildAction, targets }) : [];
    },
  );
  const { buildAction, targets } = random.drawElement(choices);
  device.dispatch(buildAction(context, random.drawElement(targets)));
}

async function disruptDevice({ device, random, ledger }) {
  if (random.drawBoolean(RECONNECTION_PROBABILITY)) {
    device.setNetwork("online");
  } else if (random.drawBoolean(DISRUPTION_PROBABILITY)) {
    device.setNetwork(random.drawElement(["offline", "stalled"]));
  } else if (random.drawBoolean(DISRUPTION_PROBABILITY)) {
    await device.restartApp();
    observeQueue(device, ledger);
  }
}

/** Syncs until a whole round passes in which no device sends a mutation or receives an event. */
function waitForConvergence(devices, ledger) {
  devices.forEach((device) => device.setNetwork("online"));
  return waitUntil(async () => {
    const activityCount = ledger.mutationsById.size + ledger.eventCount;
    const wasIdle =
      !ledger.hasPendingRequests() &&
      devices.every((device) => selectQueuedMutations(device.getState()).length === 0);
    await Promise.all(
      devices.map(({ runtime }) =>
        wasIdle ? runtime.syncEngine.requestSync() : runtime.syncEngine.flushQueue(),
      ),
    );
    return wasIdle && ledger.mutationsById.size + ledger.eventCount === activityCount;
  });
}

/** Runs the schedule of `seed` on five devices, and returns the ledger with its violations. */
export default async function runSchedule(seed, { sendsIdempotencyKeys = true } = {}) {
  const random = createRandom(seed);
  const ledger = createLedger();
  // Each join would make every device sync again, so events start after the set-up.
  const network = { isFaulty: false, deliversEvents: false };
  const devices = await startDevices(seed, { network, ledger, sendsIdempotencyKeys });
  const memberNamesByCircleId = await createRelationships(devices);
  Object.entries(memberNamesByCircleId).forEach(([id, names]) => ledger.allowAudience(id, names));
  const simulation = { random, ledger, devices, memberNamesByCircleId, surpriseTexts: [] };
  const contexts = devices.map((device) => createActionContext(device, simulation));

  // One run exists from the start and its runner acts most, so most schedules reach a settlement.
  const runnerContext = random.drawElement(contexts);
  runnerContext.device.dispatch(runActions.createRun.buildAction(runnerContext));
  await runnerContext.device.runtime.syncEngine.flushQueue();
  network.deliversEvents = true;
  await Promise.all(devices.map((device) => device.requestSync()));

  // One schedule in three reaches this step.
  const removalStep = random.drawInteger(3 * STEP_COUNT);
  for (let step = 0; step < STEP_COUNT; step += 1) {
    network.isFaulty = step !== removalStep;
    if (step === removalStep) {
      await removeCircleMember(simulation);
    }
    const context = random.drawElement([...contexts, runnerContext, runnerContext]);
    await disruptDevice(context);
    checkDeletedItems(context.device, ledger);
    dispatchRandomAction(context);
    // Flushing skips the backoff, which would make a schedule last minutes.
    context.device.runtime.syncEngine.flushQueue();
    await sleep(random.drawInteger(MAX_STEP_INTERVAL_MS));
  }
  network.isFaulty = false;

  await waitForConvergence(devices, ledger);
  await Promise.all(devices.map((device) => checkConvergence(device, ledger)));
  checkApplicationCounts(ledger);
  checkOrder(ledger);
  return ledger;
}
