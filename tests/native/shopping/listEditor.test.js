import { screen } from "@testing-library/react-native";

import { getRuntime } from "../../../state/runtime";
import { doubleTapButton, pressButton } from "../../support/interactions";
import { advanceTime } from "../../support/renderApp";
import { buildList, buildRun, renderRun } from "../../support/shopping";
import { ANA, CIRCLE, DAN } from "../../support/users";

async function renderEditor(options) {
  const app = await renderRun({ routeName: "AddItems", run: { runnerId: DAN.id }, ...options });
  return {
    ...app,
    async pasteText(text) {
      await app.user.paste(screen.getByLabelText("Add an item"), text);
      await advanceTime();
    },
    getSentTexts: () => app.getLastRequest().data.items.map((item) => item.text),
  };
}

test("creates one item for each non-empty pasted line", async () => {
  const { pasteText, getSentTexts } = await renderEditor();

  await pasteText("eggs\n- bread\n\nmilk");
  await pressButton("Add 3 items");
  await pressButton("Send 3 items to Dan");

  expect(getSentTexts()).toEqual(["eggs", "bread", "milk"]);
});

test("leaves pasted lines past the 50th in the field", async () => {
  const { pasteText } = await renderEditor();

  await pasteText(Array.from({ length: 52 }, (_, index) => `item ${index + 1}`).join("\n"));
  await pressButton("Add 50 items");

  expect(screen.getByLabelText("Add an item")).toHaveDisplayValue("item 51\nitem 52");
});

test("sends submitted items together with the text still in the field", async () => {
  const { user, pasteText, getSentTexts } = await renderEditor();

  await user.type(screen.getByLabelText("Add an item"), "jam", { submitEditing: true });
  await pasteText("rice");
  await pressButton("Send 2 items to Dan");

  expect(getSentTexts()).toEqual(["jam", "rice"]);
});

test("explains why text with no letter or digit is not added", async () => {
  const { pasteText } = await renderEditor();

  await pasteText("---");
  await pressButton("Add");

  expect(screen.getByRole("alert")).toBeOnTheScreen();
});

test("attaches a draft's photo after creating its item", async () => {
  const { pasteText, getQueuedMutations } = await renderEditor();
  await pasteText("rice\n");
  await pressButton(/^rice/);
  await pressButton("Choose a photo");
  await pressButton("Save");

  await pressButton("Send 1 item to Dan");

  const [addition, update] = getQueuedMutations();
  expect(update.payload).toMatchObject({
    id: addition.payload.items[0].id,
    changes: { photoId: expect.any(String) },
  });
});

test("adds a suggested product", async () => {
  const { pasteText, getSentTexts } = await renderEditor();

  await pasteText("3 avo");
  await pressButton("Add 3 Avocados");
  await pressButton("Send 1 item to Dan");

  expect(getSentTexts()).toEqual(["3 Avocados"]);
});

test("sends once on a double tap", async () => {
  const { pasteText, getQueuedMutations } = await renderEditor();
  await pasteText("rice");

  await doubleTapButton("Send 1 item to Dan");

  expect(getQueuedMutations()).toHaveLength(1);
});

test("includes list entries that are tagged for the store", async () => {
  const entry = { id: "entry-1", version: 1, text: "Milk", storeTag: "Corner Market" };
  const { getLastRequest } = await renderEditor({
    run: { runnerId: DAN.id, status: "scheduled", scheduledFor: new Date().toISOString() },
    snapshot: { listEntries: [entry] },
  });

  await pressButton("Send 1 item to Dan");

  expect(getLastRequest().data.items).toMatchObject([{ text: "Milk", listEntryId: entry.id }]);
});

test("includes a pin once it is selected", async () => {
  const pin = { id: "pin-1", version: 1, circleId: CIRCLE.id, userId: ANA.id, text: "Stamps" };
  const app = await renderEditor({ snapshot: { boardPins: [pin] } });

  await app.user.press(screen.getByRole("checkbox", { name: "Stamps" }));
  await pressButton("Send 1 item to Dan");

  expect(app.getLastRequest().data.items).toMatchObject([{ boardPinId: pin.id }]);
});

test("names the limit when the list would exceed 300 items", async () => {
  const sentTexts = Array.from({ length: 300 }, (_, index) => `Item ${index}`);
  const { pasteText } = await renderEditor({ lists: [buildList(ANA, sentTexts)] });

  await pasteText("rice");

  expect(screen.getByText("A list holds up to 300 items. Remove 1 to send it.")).toBeOnTheScreen();
});

test("saves the typed items to My List when the run finishes first", async () => {
  const { pasteText, receiveEvent, getLastRequest } = await renderEditor();
  await pasteText("rice");

  await receiveEvent("run:update", buildRun({ runnerId: DAN.id, status: "done", version: 2 }));
  await pressButton("Save to My List");

  expect(getLastRequest().data.entries).toMatchObject([{ text: "rice" }]);
});

test("asks before discarding typed text", async () => {
  const { pasteText } = await renderEditor();

  await pasteText("rice");
  await pressButton("Close");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

describe("after the app is killed", () => {
  async function restartEditor({ services }) {
    screen.unmount();
    await getRuntime(services).flushStorage();
    getRuntime(services).stopRuntime();
    // The stored session signs the user in.
    return renderEditor({
      isSignedIn: false,
      configureServices: (newServices) => Object.assign(newServices, { storage: services.storage }),
    });
  }

  test("an unsent draft is restored", async () => {
    const app = await renderEditor();
    await app.pasteText("jam\n");
    await app.pasteText("rice");

    const { getSentTexts } = await restartEditor(app);
    await pressButton("Send 2 items to Dan");

    expect(getSentTexts()).toEqual(["jam", "rice"]);
  });

  test.each([
    ["sent", ["Send 1 item to Dan"]],
    ["discarded", ["Close", "Leave"]],
  ])("a %s draft is not restored", async (_name, buttonNames) => {
    const app = await renderEditor();
    await app.pasteText("rice");
    for (const name of buttonNames) {
      await pressButton(name);
    }

    await restartEditor(app);

    expect(screen.getByLabelText("Add an item")).toHaveDisplayValue("");
  });
});
