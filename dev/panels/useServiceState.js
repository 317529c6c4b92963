import { useSyncExternalStore } from "react";

/** Subscribes to the observable state of the fake `service`. */
export default function useServiceState(service) {
  return useSyncExternalStore(service.subscribe, service.getState);
}
