/** Wraps `transport` so that it obeys the `network` state of the fake `system` service. */
export default function createSwitchableTransport(transport, system) {
  const isOnline = () => system.getState().network === "online";

  function waitForTimeoutOrRecovery(timeoutMs) {
    return new Promise((resolve) => {
      const timer = setTimeout(finishWaiting, timeoutMs);
      const unsubscribe = system.subscribe(
        ({ network }) => network !== "stalled" && finishWaiting(),
      );

      function finishWaiting() {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  async function sendHttpRequest(config) {
    if (isOnline()) {
      return transport.sendHttpRequest(config);
    }
    if (system.getState().network === "stalled") {
      await waitForTimeoutOrRecovery(config.timeout);
    }
    throw new Error("network is unavailable");
  }

  function createSocket(url, options) {
    const socket = transport.createSocket(url, { ...options, autoConnect: isOnline() });
    const unsubscribe = system.subscribe(() => {
      // The app removes its listeners from a socket that it has discarded.
      if (!socket.hasListeners("connect")) {
        unsubscribe();
      } else if (!isOnline()) {
        socket.disconnect();
      } else if (!socket.active) {
        socket.connect();
      }
    });
    return socket;
  }

  return { apiUrl: transport.apiUrl, sendHttpRequest, createSocket };
}
