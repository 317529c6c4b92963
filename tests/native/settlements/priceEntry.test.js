import { StackActions } from "@react-navigation/native";
import { act, screen } from "@testing-library/react-native";

import navigationRef from "../../../navigation/navigationRef";
import { selectEntity } from "../../../state/sync/selectors";
import { getButton, pressButton } from "../../support/interactions";
import { buildReceipt, buildReceiptSnapshot, REQUEST_ID, RUN_ID } from "../../support/receipts";
import { renderApp } from "../../support/renderApp";

async function renderPriceEntry(params) {
  const app = await renderApp({
    snapshot: buildReceiptSnapshot(buildReceipt({ pricesByText: { Eggs: null, Bread: 800 } })),
    route: ["PriceEntry", { runId: RUN_ID, ...params }],
    isOnline: false,
  });

  return {
    ...app,
    typeText: (label, text, options) => app.user.type(screen.getByLabelText(label), text, options),
    getTotalCents: () => selectEntity(app.store.getState(), "settlements", REQUEST_ID).totalCents,
  };
}

test("submitting and then leaving a field saves its price once", async () => {
  const { typeText, getQueuedMutations } = await renderPriceEntry();

  await typeText("Price of Eggs", "2,49", { submitEditing: true });

  expect(getQueuedMutations()).toHaveLength(1);
});

test.each(["Done", "Back"])("%s saves the price that is still being typed", async (name) => {
  const { user, typeText, getTotalCents } = await renderPriceEntry();
  await typeText("Price of Eggs", "2.49", { skipBlur: true });

  await user.press(getButton(name));

  expect(getTotalCents()).toBe(1049);
});

test("moving the app to the background saves the price that is still being typed", async () => {
  const { services, typeText, getTotalCents } = await renderPriceEntry();
  await typeText("Price of Eggs", "2.49", { skipBlur: true });

  await act(async () => services.system.setState({ isForeground: false }));

  expect(getTotalCents()).toBe(1049);
});

test.each([
  ["abc", "Type an amount like 2.49"],
  ["10000.01", "The limit is $10,000.00"],
])("the price %j gets a message and is not saved", async (text, expectedMessage) => {
  const { typeText, getQueuedMutations } = await renderPriceEntry();

  await typeText("Price of Eggs", text);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getQueuedMutations()).toEqual([]);
});

test("Done stays on the form while a price is invalid", async () => {
  const { user, typeText, getRouteName } = await renderPriceEntry();
  await typeText("Price of Eggs", "-1");

  await user.press(getButton("Done"));

  expect(getRouteName()).toBe("PriceEntry");
});

test("Done ignores an invalid price on a screen lower in the stack", async () => {
  const { typeText } = await renderPriceEntry();
  await typeText("Price of Eggs", "-1");
  const { key } = navigationRef.getCurrentRoute();
  await act(async () => navigationRef.dispatch(StackActions.push("PriceEntry", { runId: RUN_ID })));

  await pressButton("Done");

  expect(navigationRef.getCurrentRoute().key).toBe(key);
});

test("the missing-prices form lists only the items that had no price when it opened", async () => {
  const { typeText } = await renderPriceEntry({ unpricedOnly: true });

  await typeText("Price of Eggs", "2");

  expect(screen.getByLabelText(/^Price of/)).toHaveDisplayValue("$2.00");
});

test("one total replaces a requester's prices", async () => {
  const { typeText, getTotalCents } = await renderPriceEntry();

  await typeText("One total for Rosa", "12.50");

  expect(getTotalCents()).toBe(1250);
});

test("tax is added to the total", async () => {
  const { typeText, getTotalCents } = await renderPriceEntry();
  await typeText("Price of Eggs", "2");

  await typeText("Tax for this run", ".56");

  expect(getTotalCents()).toBe(1056);
});
