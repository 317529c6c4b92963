import { fireEvent, screen } from "@testing-library/react-native";

import useChecklistLayout from "../../../hooks/useChecklistLayout";
import useItemDescription from "../../../hooks/useItemDescription";
import usePriceDraft from "../../../hooks/usePriceDraft";
import { advanceTime } from "../../support/renderApp";
import { buildList, renderRun } from "../../support/shopping";
import { ROSA } from "../../support/users";

// Each hook runs once per render of the list, a row and a price field respectively.
jest.mock("../../../hooks/useChecklistLayout", () => mockSpyOnHook("useChecklistLayout"));
jest.mock("../../../hooks/useItemDescription", () => mockSpyOnHook("useItemDescription"));
jest.mock("../../../hooks/usePriceDraft", () => mockSpyOnHook("usePriceDraft"));

function mockSpyOnHook(hookName) {
  const hookModule = jest.requireActual(`../../../hooks/${hookName}`);
  return { ...hookModule, __esModule: true, default: jest.fn(hookModule.default) };
}

async function renderLongRun() {
  const texts = Array.from({ length: 300 }, (_, index) => `Item ${index}`);
  const list = buildList(ROSA, texts);
  const checkedItem = { ...list.items[3], checked: true, version: 2 };
  const app = await renderRun({
    lists: [list],
    responses: { [`PATCH /items/${checkedItem.id}`]: { data: checkedItem } },
  });
  await advanceTime();
  jest.clearAllMocks();
  return app;
}

async function checkItem(user) {
  await user.press(screen.getByRole("checkbox", { name: "Item 3" }));
  await advanceTime();
}

test("mounts only a window of a 300-item run", async () => {
  await renderLongRun();

  expect(screen.getAllByRole("checkbox").length).toBeLessThan(30);
});

test("renders no other row when an item is checked", async () => {
  const { user } = await renderLongRun();

  await checkItem(user);

  const renderedTexts = useItemDescription.mock.calls.map(([item]) => item.text);
  expect(new Set(renderedTexts)).toEqual(new Set(["Item 3"]));
});

test("updates the totals without rendering the list", async () => {
  const { user } = await renderLongRun();

  await checkItem(user);

  expect(screen.getByText("1 of 300 in the cart · $0.00")).toBeOnTheScreen();
  expect(useChecklistLayout).not.toHaveBeenCalled();
});

test("renders only the price field on a keystroke", async () => {
  await renderLongRun();

  fireEvent.changeText(screen.getByLabelText("Price of Item 3"), "4");

  expect(usePriceDraft).toHaveBeenCalledTimes(1);
  expect(useItemDescription).not.toHaveBeenCalled();
});
