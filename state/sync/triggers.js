import { isAnyOf } from "@reduxjs/toolkit";

import {
  selectIsSignedIn,
  sessionEnded,
  sessionExpired,
  sessionReplaced,
  sessionStarted,
} from "../session";
import { mutationEnqueued, syncCompleted } from "./actions";
import { connectionChanged, selectIsForeground, selectIsSocketConnected } from "./connection";
import { failedMutationsRetried } from "./queue";

const SOCKET_CONNECT_GRACE_MS = 1000;

/** Decides when the socket connects and the sync engine runs. Returns a function that stops both. */
export function startSyncTriggers({ store, services, socket, syncEngine, startListening }) {
  const { dispatch, getState } = store;
  let fallbackSyncTimer = null;

  function handleSocketChange(isSocketConnected) {
    clearTimeout(fallbackSyncTimer);
    dispatch(connectionChanged({ isSocketConnected }));
    // After a disconnect, the sync reveals whether the network is down or the session is revoked.
    syncEngine.requestSync();
  }

  /** Connecting triggers a sync, so waiting briefly for the socket saves a second request. */
  function connectAndSync() {
    if (!selectIsSignedIn(getState())) {
      return;
    }
    if (selectIsSocketConnected(getState()) || !selectIsForeground(getState())) {
      syncEngine.requestSync();
      return;
    }
    clearTimeout(fallbackSyncTimer);
    fallbackSyncTimer = setTimeout(syncEngine.requestSync, SOCKET_CONNECT_GRACE_MS);
    socket.connectSocket({
      onConnect: () => handleSocketChange(true),
      onDisconnect: () => handleSocketChange(false),
      onEvent: syncEngine.receiveSocketEvent,
    });
    syncEngine.flushQueue();
  }

  function startSyncing() {
    syncEngine.startEngine();
    connectAndSync();
  }

  function stopSyncing() {
    clearTimeout(fallbackSyncTimer);
    syncEngine.stopEngine();
    socket.disconnectSocket();
  }

  function handleSignOut() {
    stopSyncing();
    dispatch(connectionChanged({ isSocketConnected: false, errorCode: null }));
  }

  function handleDeviceChange(fieldName, isEnabled) {
    const wasEnabled = getState().connection[fieldName];
    dispatch(connectionChanged({ [fieldName]: isEnabled }));
    if (isEnabled && !wasEnabled) {
      connectAndSync();
    }
  }

  startListening({ actionCreator: sessionStarted, effect: startSyncing });
  startListening({
    matcher: isAnyOf(sessionEnded, sessionExpired, sessionReplaced),
    effect: handleSignOut,
  });
  startListening({ actionCreator: mutationEnqueued, effect: syncEngine.flushQueueAfterBackoff });
  startListening({ actionCreator: failedMutationsRetried, effect: syncEngine.flushQueue });
  startListening({ actionCreator: syncCompleted, effect: socket.resumeSocket });

  dispatch(connectionChanged({ isForeground: services.system.isForeground() }));
  const unsubscribeFunctions = [
    services.system.subscribeToConnectivity((value) => handleDeviceChange("isDeviceOnline", value)),
    services.system.subscribeToForeground((value) => handleDeviceChange("isForeground", value)),
  ];
  if (selectIsSignedIn(getState())) {
    startSyncing();
  }

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    stopSyncing();
  };
}
