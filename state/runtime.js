import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import { handleUnauthorizedResponse } from "./account/deletion";
import FEATURES from "./features";
import { deviceLanguageDetected } from "./preferences";
import { createRootReducer } from "./rootReducer";
import { selectIsSignedIn } from "./session";
import { createApiClient } from "../api/client";
import { createSocketClient } from "../api/socket";
import { calibrateClock } from "./sync/clock";
import { createSyncEngine } from "./sync/engine";
import { startBackgroundFlush, waitForStorage } from "./sync/persistence";
import { startSyncTriggers } from "./sync/triggers";
import { createTokenCache } from "./tokenCache";

const runtimesByServices = new WeakMap();

/** Creates the store and everything that feeds it. `ready` resolves once storage has been read. */
export function createRuntime(services) {
  const tokenCache = createTokenCache(services.tokenStorage);
  const clientOptions = { transport: services.transport, getToken: tokenCache.getToken };
  // The third argument of every thunk, and `extra` in every listener.
  const extra = {
    services,
    tokenCache,
    api: createApiClient({ ...clientOptions, onResponse: handleResponse }),
    socket: createSocketClient(clientOptions),
    flushStorage: () => persistor.flush(),
  };
  const listeners = createListenerMiddleware({ extra });
  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  extra.syncEngine = createSyncEngine(store, extra);

  let persistor;
  let stopFunctions = [];
  const ready = new Promise((resolve) => {
    persistor = persistStore(store, { manualPersist: true }, resolve);
    waitForStorage(services.storage).then(persistor.persist);
  }).then(startEffects);

  function handleResponse(response, sentAt) {
    store.dispatch(calibrateClock(response.headers.date, sentAt));
    if (response.status === 401 && selectIsSignedIn(store.getState())) {
      store.dispatch(handleUnauthorizedResponse());
    }
  }

  function startEffects() {
    store.dispatch(deviceLanguageDetected(services.system.getLanguageCode()));
    const context = { ...extra, store, startListening: listeners.startListening };
    startBackgroundFlush(context);
    stopFunctions = [
      ...FEATURES.map((feature) => feature.startEffects?.(context)),
      startSyncTriggers(context),
    ];
  }

  function stopRuntime() {
    listeners.clearListeners();
    stopFunctions.forEach((stopEffects) => stopEffects?.());
  }

  return { ...extra, store, persistor, ready, stopRuntime };
}

/** Returns the one runtime that the app and its background tasks share. */
export function getRuntime(services) {
  if (!runtimesByServices.has(services)) {
    runtimesByServices.set(services, createRuntime(services));
  }
  return runtimesByServices.get(services);
}

/** Dispatches `action` for a task that the system may suspend as soon as it resolves. */
export async function dispatchInBackground(services, action) {
  const { ready, store, syncEngine, flushStorage } = getRuntime(services);
  await ready;
  await store.dispatch(action);
  await flushStorage();
  await syncEngine.flushQueue();
  await flushStorage();
}

/** Must run at module scope of the entry point: a background launch mounts no component. */
export function registerBackgroundTasks(services) {
  for (const feature of FEATURES) {
    feature.registerBackgroundTasks?.(services, (action) => dispatchInBackground(services, action));
  }
}
