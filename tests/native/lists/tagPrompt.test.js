import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "../../support/interactions";
import { buildEntry } from "../../support/lists";
import { advanceTime, renderApp } from "../../support/renderApp";
import { buildLiveRun } from "../../support/runs";
import { ANA, CIRCLE_SNAPSHOT, DAN } from "../../support/users";

const MILK = buildEntry("milk", { storeTag: "Corner Market" });

const queryPrompt = () => screen.queryByText(/Ask Dan to pick/);

async function renderList(listEntries = [MILK], households = []) {
  const app = await renderApp({
    snapshot: { ...CIRCLE_SNAPSHOT, listEntries, households },
    route: ["MainTabs", { screen: "MyList" }],
  });
  return {
    ...app,
    async receiveRun(run) {
      await app.receiveEvent("run:update", run);
      await advanceTime();
    },
  };
}

test("asks once when a friend goes live to the store of a tagged entry", async () => {
  const { receiveRun } = await renderList([]);
  fireEvent.changeText(screen.getByLabelText("Add to My List"), "milk @Corner Market");
  await pressButton("Add");
  const run = buildLiveRun(DAN);

  await receiveRun(run);
  expect(queryPrompt()).toBeOnTheScreen();

  await pressButton("Not now");
  await receiveRun({ ...run, version: 2, status: "arrived", arrivedAt: run.startedAt });
  expect(queryPrompt()).not.toBeOnTheScreen();
});

test.each([
  ["goes to another store", { chainName: "Oak Pharmacy" }],
  ["has stopped taking lists", { acceptsRequests: false }],
  ["is only scheduled", { status: "scheduled", scheduledFor: "2099-01-01T12:00:00Z" }],
])("does not ask about a run that %s", async (_description, fields) => {
  const { receiveRun } = await renderList();

  await receiveRun(buildLiveRun(DAN, fields));

  expect(queryPrompt()).not.toBeOnTheScreen();
});

test("does not ask about the run of a household partner", async () => {
  const household = { id: "household", inviterId: DAN.id, inviteeId: ANA.id, status: "active" };
  const { receiveRun } = await renderList([MILK], [household]);

  await receiveRun(buildLiveRun(DAN));

  expect(queryPrompt()).not.toBeOnTheScreen();
});

test("requests only the selected entries", async () => {
  const eggs = buildEntry("eggs", { storeTag: "corner market" });
  const { receiveRun, user, getQueuedMutations } = await renderList([MILK, eggs]);
  await receiveRun(buildLiveRun(DAN));

  await user.press(screen.getByRole("checkbox", { name: "eggs", checked: true }));
  await pressButton("Ask for 1 item");

  const [{ payload }] = getQueuedMutations();
  expect(payload.items).toEqual([{ id: expect.any(String), text: "milk", listEntryId: MILK.id }]);
});

test("lets the user ask from My List after dismissing the prompt", async () => {
  const { receiveRun } = await renderList();
  await receiveRun(buildLiveRun(DAN));
  await pressButton("Not now");

  await pressButton("Ask Dan");
  await pressButton("Ask for 1 item");

  expect(screen.getByText("Dan has it")).toBeOnTheScreen();
});

test("offers nothing once the run is cancelled behind the prompt", async () => {
  const { receiveRun } = await renderList();
  const run = buildLiveRun(DAN);
  await receiveRun(run);

  await receiveRun({ ...run, version: 2, status: "cancelled" });

  expect(screen.getByText(/nothing left that you can add/)).toBeOnTheScreen();
});
