import { act, screen } from "@testing-library/react-native";

import { renameCircle } from "../../../state/circles/mutations";
import { getButton } from "../../support/interactions";
import { advanceTime, renderApp } from "../../support/renderApp";
import { CIRCLE, CIRCLE_SNAPSHOT } from "../../support/users";

async function renderAfterRename(response) {
  const app = await renderApp({
    snapshot: CIRCLE_SNAPSHOT,
    responses: { [`PATCH /circles/${CIRCLE.id}`]: response },
  });
  await act(async () => app.store.dispatch(renameCircle({ id: CIRCLE.id, name: "Book club" })));
  await advanceTime();
  return app;
}

test("shows the offline banner without a connection", async () => {
  await renderApp({ isOnline: false });

  expect(screen.getByText("No signal. You’re seeing your saved copy.")).toBeOnTheScreen();
});

test("shows the reason for a rejected mutation", async () => {
  await renderAfterRename({ status: 404, data: { code: "notFound" } });

  expect(screen.getByText("That’s no longer available.")).toBeOnTheScreen();
});

test("copies the typed text of a rejected mutation", async () => {
  const { user, services } = await renderAfterRename({ status: 404, data: { code: "notFound" } });

  await user.press(getButton("Copy my text"));

  expect(services.system.getState().clipboardText).toBe("Book club");
});

test("shows a rejection only once", async () => {
  const { user } = await renderAfterRename({ status: 404, data: { code: "notFound" } });

  await user.press(getButton("OK"));
  await advanceTime();

  expect(screen.queryByText("That’s no longer available.")).not.toBeOnTheScreen();
});

test("offers Retry after five server errors", async () => {
  await renderAfterRename({ status: 500, data: { code: "serverError" } });

  await advanceTime(10_000);

  expect(getButton("Retry")).toBeOnTheScreen();
});
