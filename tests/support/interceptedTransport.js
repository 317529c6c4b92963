import { createServerTransport } from "./devices";

/**
 * A transport to the test server with replaceable interceptors:
 * `interceptRequest(config, sendRequest)`, `interceptEmit(data, sendEmit)` and
 * `interceptEvent(event, data, deliverEvent)`.
 */
export default function createInterceptedTransport(interceptors) {
  const serverTransport = createServerTransport();
  const transport = {
    apiUrl: serverTransport.apiUrl,
    interceptRequest: (config, sendRequest) => sendRequest(config),
    interceptEmit: (data, sendEmit) => sendEmit(data),
    interceptEvent: (_event, _data, deliverEvent) => deliverEvent(),
    ...interceptors,
    sendHttpRequest: (config) =>
      transport.interceptRequest(config, serverTransport.sendHttpRequest),
    createSocket(url, options) {
      const socket = serverTransport.createSocket(url, options);
      const onAny = socket.onAny.bind(socket);
      const withTimeout = socket.timeout.bind(socket);
      socket.onAny = (listener) =>
        onAny((event, data) => transport.interceptEvent(event, data, () => listener(event, data)));
      socket.timeout = (timeoutMs) => ({
        emitWithAck: (event, data) =>
          transport.interceptEmit(data, () => withTimeout(timeoutMs).emitWithAck(event, data)),
      });
      return socket;
    },
  };
  return transport;
}
