import { fireEvent, screen } from "@testing-library/react-native";

import { DAY_MS } from "../../../utils/dates";
import { getButton, pressButton } from "../../support/interactions";
import { buildList, buildRun, getCheckboxNames, renderRun } from "../../support/shopping";
import { DAN, ROSA } from "../../support/users";

const UNCHECKED_LIST = buildList(ROSA, ["Oat milk"]);
const CHECKED_LIST = buildList(ROSA, [{ text: "Oat milk", checked: true }]);

test("reports a manual arrival", async () => {
  const { getLastRequest } = await renderRun({ run: { status: "live" } });

  await pressButton("I’ve arrived");

  expect(getLastRequest().data).toEqual({ status: "arrived" });
});

test("stops taking lists", async () => {
  const { user, getLastRequest } = await renderRun();

  await pressButton("Run options");
  await user.press(screen.getByRole("switch", { name: "Taking lists" }));

  expect(getLastRequest().data).toEqual({ acceptsRequests: false });
});

test("returns to Home after cancelling the run", async () => {
  const { getRouteName } = await renderRun();

  await pressButton("Run options");
  await pressButton("Cancel run");
  await pressButton("Yes, cancel it");

  expect(getRouteName()).toBe("Home");
});

test("removes a declined list from the checklist", async () => {
  await renderRun({ lists: [UNCHECKED_LIST, buildList(DAN, ["Bread"])] });

  await pressButton("Rosa’s list");
  await pressButton("Decline this list");
  await pressButton("Decline list");

  expect(getCheckboxNames()).toEqual(["Bread"]);
});

test("stops offering to show a list once it is declined", async () => {
  const { receiveList } = await renderRun({ lists: [buildList(DAN, ["Bread"])] });
  await receiveList(buildList(ROSA, ["Oat milk"], { seenItemCount: 0 }));
  expect(screen.getByText("Rosa added 1 item")).toBeOnTheScreen();

  await pressButton("Rosa’s list");
  await pressButton("Decline this list");
  await pressButton("Decline list");

  expect(screen.queryByText("Rosa added 1 item")).not.toBeOnTheScreen();
});

test("adds items on behalf of a member", async () => {
  const { user, getLastRequest } = await renderRun();

  await pressButton("Add a phoned-in order");
  await pressButton("Rosa García");
  await user.type(screen.getByLabelText("Add an item"), "Limes");
  await pressButton("Add 1 item to the run");

  expect(getLastRequest().data).toMatchObject({ requesterId: ROSA.id, items: [{ text: "Limes" }] });
});

describe("Done shopping", () => {
  test("opens Settle at once when every item is checked", async () => {
    const { getRouteName } = await renderRun({ lists: [CHECKED_LIST] });

    await pressButton("Done shopping");

    expect(getRouteName()).toBe("Settle");
  });

  test("asks first when an item is unchecked", async () => {
    const { getQueuedMutations } = await renderRun({ lists: [UNCHECKED_LIST] });

    await pressButton("Done shopping");

    expect(screen.getByText(/1 item isn’t ticked/)).toBeOnTheScreen();
    expect(getQueuedMutations()).toEqual([]);
  });

  test("finishes with unchecked items after confirmation", async () => {
    const { getLastRequest } = await renderRun({ lists: [UNCHECKED_LIST] });

    await pressButton("Done shopping");
    await pressButton("Finish the run");

    expect(getLastRequest().data).toEqual({ status: "done" });
  });

  test("first saves a price that is still being typed", async () => {
    const { getQueuedMutations } = await renderRun({ lists: [CHECKED_LIST] });

    fireEvent.changeText(screen.getByLabelText("Price of Oat milk"), "3.99");
    await pressButton("Done shopping");

    expect(getQueuedMutations().map(({ type }) => type)).toEqual(["items/update", "runs/finish"]);
  });

  test("withdraws the Undo of a removal", async () => {
    await renderRun({
      lists: [buildList(ROSA, [{ text: "Jam", checked: true }, { text: "Eggs" }])],
    });
    await pressButton("Options for Eggs");
    await pressButton("Edit or remove");
    await pressButton("Remove");

    await pressButton("Done shopping");

    expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
  });

  test("explains why an invalid price keeps the run open", async () => {
    await renderRun({ lists: [CHECKED_LIST] });

    fireEvent.changeText(screen.getByLabelText("Price of Oat milk"), "1.2345");
    await pressButton("Done shopping");

    expect(screen.getByText("Fix the price marked in red first.")).toBeOnTheScreen();
  });
});

describe("a sold-out item", () => {
  async function openItemOptions() {
    const app = await renderRun({ lists: [UNCHECKED_LIST] });
    await pressButton("Options for Oat milk");
    return app;
  }

  test("is labelled as sold out", async () => {
    await openItemOptions();

    await pressButton("It’s sold out");

    expect(screen.getByText("Sold out")).toBeOnTheScreen();
  });

  test("is replaced by a checked substitute", async () => {
    const { user } = await openItemOptions();

    await user.paste(screen.getByLabelText("Found something else?"), "Soy milk");
    await pressButton("Get this instead");

    expect(screen.getByRole("checkbox", { name: "Soy milk" })).toBeChecked();
  });

  test("shows that a replacement was proposed", async () => {
    const { user } = await openItemOptions();

    await user.paste(screen.getByLabelText("Found something else?"), "Soy milk");
    await pressButton("Ask Rosa");

    expect(screen.getByText("Waiting for Rosa")).toBeOnTheScreen();
  });

  test("needs the replacement's name before it is proposed", async () => {
    await openItemOptions();

    await pressButton("Ask Rosa");

    expect(screen.getByRole("alert")).toHaveTextContent("Type what it is first.");
  });
});

describe("a scheduled run", () => {
  const scheduledFor = new Date(Date.now() + DAY_MS).toISOString();
  const run = { status: "scheduled", scheduledFor, startedAt: null };

  test("starts early after confirmation", async () => {
    const { getLastRequest } = await renderRun({ run });

    await pressButton("Start now");
    await pressButton("Go live");

    expect(getLastRequest().data).toEqual({ status: "live" });
  });

  test("cannot start during another active run", async () => {
    await renderRun({ snapshot: { runs: [buildRun(run), buildRun({ id: "active-run" })] } });

    expect(getButton("Start now")).toBeDisabled();
  });

  test("opens Go live for editing", async () => {
    const { getRouteName } = await renderRun({ run });

    await pressButton("Edit");

    expect(getRouteName()).toBe("GoLive");
  });
});
