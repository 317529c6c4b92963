import { screen } from "@testing-library/react-native";

import { buildEntry } from "../../support/lists";
import { advanceTime, renderApp } from "../../support/renderApp";
import { buildLiveRun } from "../../support/runs";
import { CIRCLE_SNAPSHOT, DAN } from "../../support/users";

test("a sheet mounts only a window of 300 rows", async () => {
  const listEntries = Array.from({ length: 300 }, (_, index) =>
    buildEntry(`Item ${index}`, { storeTag: "Corner Market" }),
  );
  const { receiveEvent } = await renderApp({ snapshot: { ...CIRCLE_SNAPSHOT, listEntries } });

  await receiveEvent("run:update", buildLiveRun(DAN));
  await advanceTime();

  expect(screen.getAllByRole("checkbox").length).toBeLessThan(30);
});
