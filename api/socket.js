import { ApiError } from "./client";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Creates the Socket.IO client. A dropped connection reconnects with the library's backoff. */
export function createSocketClient({ transport, getToken }) {
  let socket = null;

  function connectSocket({ onConnect, onDisconnect, onEvent }) {
    disconnectSocket();
    socket = transport.createSocket(transport.apiUrl, {
      transports: ["websocket"],
      forceNew: true,
      reconnectionDelayMax: 15_000,
      auth: (sendCredentials) =>
        getToken().then(
          (token) => sendCredentials({ token }),
          () => sendCredentials({}),
        ),
    });
    socket.on("connect", onConnect);
    socket.on("disconnect", onDisconnect);
    socket.onAny(onEvent);
  }

  function disconnectSocket() {
    socket?.off();
    socket?.offAny();
    socket?.disconnect();
    socket = null;
  }

  /** Socket.IO does not reconnect by itself once the server has rejected or closed the socket. */
  function resumeSocket() {
    if (socket && !socket.active) {
      socket.connect();
    }
  }

  /** Emits an event that the server acknowledges with `{status, body}`, like an HTTP request. */
  async function sendRequest({ socketEvent, data }) {
    if (!socket?.connected) {
      throw new ApiError(0, { message: `cannot emit ${socketEvent}: socket is disconnected` });
    }
    const { status, body } = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(socketEvent, data)
      .catch((error) => {
        throw new ApiError(0, { message: error.message });
      });
    if (status >= 400) {
      throw new ApiError(status, body);
    }
    return { status, data: body, headers: {} };
  }

  return { connectSocket, disconnectSocket, resumeSocket, sendRequest };
}
