/** Returns the screen, `{name, params}`, that a notification from the server is about. */
export function getNotificationRoute({ topic, target }) {
  switch (topic) {
    case "runLive":
    case "runScheduled":
    case "listAdded":
    case "soldOutQuestion":
      return { name: "Run", params: target };
    case "delivered":
      return { name: "Receipt", params: target };
    case "chatMessage":
      return { name: "MessageThread", params: target };
    case "runCancelled":
    case "listDeclined":
      return { name: "MainTabs", params: { screen: "MyList" } };
    default:
      // Home reveals a delivered surprise.
      return { name: "MainTabs", params: { screen: "Home" } };
  }
}
