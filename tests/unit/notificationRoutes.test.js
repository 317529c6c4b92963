import { isShownOnRoute } from "../../utils/notificationRoutes";

const RUN = { runId: "run-1" };
const THREAD = { threadType: "circle", threadId: "circle-1" };

test.each([
  ["listAdded", RUN, "Run", RUN],
  ["runLive", RUN, "AddItems", RUN],
  ["chatMessage", THREAD, "MessageThread", THREAD],
  ["chatMessage", THREAD, "Circle", { circleId: "circle-1", tab: "chat" }],
  ["surpriseDelivered", { requestId: "request-1" }, "Home", undefined],
])("%s for %j is shown on %s with %j", (topic, target, name, params) => {
  expect(isShownOnRoute({ topic, target }, { name, params })).toBe(true);
});

test.each([
  ["listAdded", RUN, "Run", { runId: "run-2" }],
  ["soldOutQuestion", RUN, "Run", { ...RUN, tab: "chat" }],
  ["chatMessage", THREAD, "Circle", { circleId: "circle-1", tab: "board" }],
  ["runLive", RUN, "MyList", undefined],
])("%s for %j is not shown on %s with %j", (topic, target, name, params) => {
  expect(isShownOnRoute({ topic, target }, { name, params })).toBe(false);
});
