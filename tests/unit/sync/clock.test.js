import { renameCircle } from "../../../state/circles/mutations";
import { calibrateClock } from "../../../state/sync/clock";
import { DAY_MS } from "../../../utils/dates";
import { startStubRuntime } from "../../support/stubRuntime";
import { CIRCLE } from "../../support/users";

const SERVER_TIME = Date.parse("2027-03-01T12:00:00Z");
const DATE_HEADER = new Date(SERVER_TIME).toUTCString();

function enqueueEdit(runtime) {
  runtime.store.dispatch(renameCircle({ id: CIRCLE.id, name: "Book club" }));
  return Date.parse(runtime.getQueue().at(-1).editedAt);
}

test.each([DAY_MS, -DAY_MS])(
  "edit times follow the server with a clock error of %i ms",
  async (errorMs) => {
    const runtime = await startStubRuntime();
    jest.setSystemTime(SERVER_TIME + errorMs);

    runtime.store.dispatch(calibrateClock(DATE_HEADER, Date.now()));

    expect(Math.abs(enqueueEdit(runtime) - SERVER_TIME)).toBeLessThanOrEqual(1000);
  },
);

test("a slow response does not move an accurate clock", async () => {
  const runtime = await startStubRuntime();
  jest.setSystemTime(SERVER_TIME + 9000);

  runtime.store.dispatch(calibrateClock(DATE_HEADER, SERVER_TIME));

  expect(enqueueEdit(runtime)).toBe(SERVER_TIME + 9000);
});

test("an edit time does not decrease when the clock is set back", async () => {
  const runtime = await startStubRuntime();
  const firstEditTime = enqueueEdit(runtime);

  jest.setSystemTime(Date.now() - DAY_MS);

  expect(enqueueEdit(runtime)).toBe(firstEditTime);
});

test("edit times return to the server's after a clock ran ahead", async () => {
  const response = { data: CIRCLE, headers: { date: DATE_HEADER } };
  const runtime = await startStubRuntime({
    responses: { [`PATCH /circles/${CIRCLE.id}`]: response },
  });
  jest.setSystemTime(SERVER_TIME + DAY_MS);
  enqueueEdit(runtime);
  await jest.advanceTimersByTimeAsync(0);

  runtime.store.dispatch(calibrateClock(DATE_HEADER, Date.now()));

  expect(enqueueEdit(runtime) - SERVER_TIME).toBeLessThanOrEqual(1000);
});
