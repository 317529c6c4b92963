import { screen } from "@testing-library/react-native";

import { pressButton } from "../../support/interactions";
import { buildList, renderRun } from "../../support/shopping";
import { ANA, DAN } from "../../support/users";

const EGGS_LIST = buildList(ANA, ["Eggs"]);

function renderFriendRun(list, runFields) {
  return renderRun({ run: { runnerId: DAN.id, ...runFields }, lists: [list] });
}

test("shows Not seen yet until the runner has seen the list", async () => {
  await renderFriendRun(buildList(ANA, ["Eggs"], { seenItemCount: 0 }));

  expect(screen.getByText("Not seen yet")).toBeOnTheScreen();
});

test("shows the runner's checks and prices as they arrive", async () => {
  const { receiveEvent } = await renderFriendRun(EGGS_LIST);

  await receiveEvent("item:update", { ...EGGS_LIST.items[0], checked: true, priceCents: 449 });

  expect(screen.getByText("1 of 1 in the cart · $4.49")).toBeOnTheScreen();
});

test.each([
  ["Yes, please", "accepted"],
  ["No, skip it", "declined"],
])("answers a proposed replacement with %s", async (buttonName, proposalStatus) => {
  const proposal = { soldOut: true, proposalText: "Soy milk", proposalStatus: "pending" };
  const app = await renderFriendRun(buildList(ANA, [{ text: "Oat milk", ...proposal }]));

  await pressButton(buttonName);

  expect(app.getLastRequest().data).toEqual({ proposalText: "Soy milk", proposalStatus });
});

test("sends only the edited fields of an item", async () => {
  const { user, getLastRequest } = await renderFriendRun(EGGS_LIST);

  await pressButton("Eggs");
  await user.press(screen.getByRole("radio", { name: "Ask me" }));
  await pressButton("Save");

  expect(getLastRequest().data).toEqual({ soldOutPreference: "ask" });
});

test("saves a typed note when the sheet is dismissed", async () => {
  const { user, getLastRequest } = await renderFriendRun(EGGS_LIST);

  await pressButton("Eggs");
  await user.paste(screen.getByLabelText("Note"), "Brown ones ");
  await pressButton("Close");

  expect(getLastRequest().data).toEqual({ note: "Brown ones" });
});

test("names the limit of an overlong note", async () => {
  const { user } = await renderFriendRun(EGGS_LIST);

  await pressButton("Eggs");
  await user.paste(screen.getByLabelText("Note"), "a".repeat(201));

  expect(screen.getByRole("alert")).toHaveTextContent("Keep it to 200 characters or fewer.");
});

test("restores a removed item on Undo", async () => {
  await renderFriendRun(EGGS_LIST);
  await pressButton("Eggs");
  await pressButton("Remove");

  await pressButton("Undo");

  expect(screen.getByText("Eggs")).toBeOnTheScreen();
});

test("marks an unchecked item Not bought once the run is done", async () => {
  await renderFriendRun(EGGS_LIST, { status: "done" });

  expect(screen.getByText("Not bought")).toBeOnTheScreen();
});

test("does not offer editing after the run is done", async () => {
  await renderFriendRun(EGGS_LIST, { status: "done" });

  expect(screen.getByText("Eggs")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Eggs" })).not.toBeOnTheScreen();
});

test("explains that the list was declined", async () => {
  await renderFriendRun(buildList(ANA, [], { status: "declined" }));

  expect(screen.getByText(/Dan couldn’t take your list/)).toBeOnTheScreen();
});

test("shows the unavailable state for an unknown run", async () => {
  await renderRun({ snapshot: { runs: [] } });

  expect(screen.getByText("This run is no longer available")).toBeOnTheScreen();
});
