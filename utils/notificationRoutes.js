/** Returns the screen, `{name, params}`, that a notification from the server is about. */
export function getNotificationRoute({ topic, target }) {
  switch (topic) {
    case "runLive":
    case "runScheduled":
    case "listAdded":
    case "soldOutQuestion":
      return { name: "Run", params: target };
    case "delivered":
    case "surpriseDelivered":
      return { name: "Receipt", params: target };
    case "chatMessage":
      return { name: "MessageThread", params: target };
    case "runCancelled":
    case "listDeclined":
    case "nothingBought":
      return { name: "MainTabs", params: { screen: "MyList" } };
    default:
      // A topic that a newer server added.
      return { name: "MainTabs", params: { screen: "Home" } };
  }
}

/** Whether the screen of `route` already shows what `notification` announces. */
export function isShownOnRoute({ topic, target }, route) {
  const { name, params = {} } = route ?? {};
  const isChatTab = params.tab === "chat";
  switch (topic) {
    case "chatMessage":
      return (isChatTab ? (params.circleId ?? params.runId) : params.threadId) === target.threadId;
    case "delivered":
      return name === "Receipt" && params.requestId === target.requestId;
    case "surpriseDelivered":
      return name === "Home";
    case "runLive":
    case "runScheduled":
      return params.runId === target.runId;
    default:
      return name === "Run" && !isChatTab && params.runId === target.runId;
  }
}
