/** A transport with no server behind it, for component tests. */

function createStubSocket() {
  let listeners = {};
  let eventListener = null;
  const socket = {
    connected: false,
    active: false,
    on: (event, listener) => (listeners[event] = listener),
    onAny: (listener) => (eventListener = listener),
    off: () => (listeners = {}),
    offAny: () => (eventListener = null),
    hasListeners: (event) => event in listeners,
    connect: () => setConnected(true),
    disconnect: () => setConnected(false),
    timeout: () => ({ emitWithAck: () => new Promise(() => {}) }),
    receiveEvent: (event, data) => eventListener(event, data),
  };

  function setConnected(isConnected) {
    if (socket.connected !== isConnected) {
      Object.assign(socket, { connected: isConnected, active: isConnected });
      listeners[isConnected ? "connect" : "disconnect"]?.();
    }
  }

  return socket;
}

/**
 * `responses` maps "METHOD /path" to `{status?, data}` or to a function of the request that returns
 * it. Any other request stays unanswered, so its mutation stays pending.
 */
export default function createStubTransport(responses) {
  const transport = {
    apiUrl: "https://api.totealong.example",
    requests: [],
    async sendHttpRequest({ method, url, params, data }) {
      const request = {
        method: method.toUpperCase(),
        url,
        params,
        data: typeof data === "string" ? JSON.parse(data) : data,
      };
      transport.requests.push(request);
      const handler = responses[`${request.method} ${url}`] ?? (() => new Promise(() => {}));
      const response = typeof handler === "function" ? await handler(request) : handler;
      return { status: 200, headers: {}, ...response };
    },
    createSocket(_url, { autoConnect }) {
      transport.socket = createStubSocket();
      if (autoConnect) {
        Promise.resolve().then(transport.socket.connect);
      }
      return transport.socket;
    },
  };
  return transport;
}
