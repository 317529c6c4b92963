import { combineReducers } from "@reduxjs/toolkit";
import { createMigrate, persistReducer } from "redux-persist";

import FEATURES from "./features";
import preferencesReducer from "./preferences";
import sessionReducer, { isAccountRemoved } from "./session";
import { STORAGE_MIGRATIONS, STORAGE_VERSION } from "./storageMigrations";
import { COLLECTIONS } from "../config/collections";
import cacheSizeLimit from "./sync/cacheSizeLimit";
import clockReducer from "./sync/clock";
import { cacheStatusReducer, createCollectionReducer } from "./sync/confirmedEntities";
import connectionReducer from "./sync/connection";
import queueReducer from "./sync/queue";

function scopeToAccount(reducer) {
  return (state, action) => reducer(isAccountRemoved(action) ? undefined : state, action);
}

function collectFeatureReducers(groupName) {
  return Object.assign({}, ...FEATURES.map((feature) => feature[groupName]));
}

function mapReducers(reducers, wrapReducer) {
  return Object.fromEntries(
    Object.entries(reducers).map(([key, reducer]) => [key, wrapReducer(reducer, key)]),
  );
}

export function createRootReducer(storage) {
  function persistSlice(reducer, key, transforms) {
    const migrate = createMigrate(STORAGE_MIGRATIONS[key] ?? {});
    // With the default timeout, a slow read would be treated as empty storage and overwritten.
    return persistReducer(
      { key, storage, migrate, transforms, version: STORAGE_VERSION, timeout: 0 },
      reducer,
    );
  }

  function persistAccountSlice(reducer, key, transforms) {
    return persistSlice(scopeToAccount(reducer), key, transforms);
  }

  const collectionReducers = Object.fromEntries(
    COLLECTIONS.map((name) => [
      name,
      persistAccountSlice(createCollectionReducer(name), `confirmed.${name}`, [cacheSizeLimit]),
    ]),
  );

  return combineReducers({
    session: persistSlice(sessionReducer, "session"),
    preferences: persistSlice(preferencesReducer, "preferences"),
    clock: persistSlice(clockReducer, "clock"),
    queue: persistSlice(queueReducer, "queue"),
    cacheStatus: persistAccountSlice(cacheStatusReducer, "cacheStatus"),
    confirmed: combineReducers(collectionReducers),
    connection: connectionReducer,
    ...mapReducers(collectFeatureReducers("deviceReducers"), persistSlice),
    ...mapReducers(collectFeatureReducers("accountReducers"), persistAccountSlice),
    ...mapReducers(collectFeatureReducers("transientReducers"), scopeToAccount),
  });
}
