import { screen } from "@testing-library/react-native";

import { renderApp } from "./renderApp";
import { buildLiveRun } from "./runs";
import { ANA, CIRCLE_SNAPSHOT } from "./users";
import { getRequestId } from "../../utils/runs";

export const RUN_ID = "00000000-0000-4000-8000-000000000020";

export function buildRun(fields) {
  return buildLiveRun(ANA, {
    id: RUN_ID,
    storeId: null,
    etaMinutes: 20,
    status: "shopping",
    taxCents: 0,
    scheduledFor: null,
    arrivedAt: null,
    departedAt: null,
    doneAt: fields?.status === "done" ? new Date().toISOString() : null,
    ...fields,
  });
}

/** Builds a request with its `items`. Each element of `itemFields` is a text or an object. */
export function buildList(requester, itemFields, requestFields) {
  const requestId = getRequestId(RUN_ID, requester.id);
  const items = itemFields
    .map((fields) => (typeof fields === "string" ? { text: fields } : fields))
    .map((fields, position) => ({
      id: `item-${fields.text}`,
      version: 1,
      requestId,
      position,
      checked: false,
      priceCents: null,
      surprise: false,
      note: null,
      photoId: null,
      soldOutPreference: null,
      soldOut: false,
      substituteText: null,
      proposalText: null,
      proposalStatus: null,
      ...fields,
    }));
  const request = {
    id: requestId,
    version: 1,
    runId: RUN_ID,
    runnerId: ANA.id,
    requesterId: requester.id,
    status: "open",
    surprise: false,
    addedItemCount: items.length,
    seenItemCount: items.length,
    createdAt: new Date().toISOString(),
    completedAt: null,
    ...requestFields,
  };
  return { request, items };
}

/** Renders the app with one run, on the screen `routeName`. Other options go to renderApp. */
export async function renderRun({ run, lists = [], routeName = "Run", snapshot, ...options } = {}) {
  const runEntity = buildRun(run);
  const app = await renderApp({
    snapshot: {
      ...CIRCLE_SNAPSHOT,
      runs: [runEntity],
      requests: lists.map(({ request }) => ({ ...request, runnerId: runEntity.runnerId })),
      items: lists.flatMap(({ items }) => items),
      ...snapshot,
    },
    route: routeName === "Home" ? undefined : [routeName, { runId: RUN_ID }],
    ...options,
  });

  return {
    ...app,
    async receiveList({ request, items }) {
      await app.receiveEvent("request:new", { ...request, items });
    },
    getLastRequest: () => app.requests.findLast(({ method }) => method !== "GET"),
  };
}

export function getCheckboxNames() {
  return screen.getAllByRole("checkbox").map(({ props }) => props.accessibilityLabel);
}
