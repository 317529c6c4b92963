import createObservableState from "./observableState";
import { getDistanceMeters } from "../../utils/coordinates";

export const TOWN_CENTER = { lat: 39.78, lon: -89.65 };

const STATUSES_WITH_POSITION = ["approximate", "foregroundOnly", "granted"];

export default function createFakeLocation() {
  const state = createObservableState({
    // A LocationPermission status.
    permission: "undetermined",
    // The status that the user ends up with after answering the system's prompts.
    promptResult: "granted",
    hasRequestedBackgroundPermission: false,
    position: TOWN_CENTER,
    regions: [],
  });
  const { getState, setState } = state;
  let handleGeofenceEvent = null;

  function isInsideRegion(region, position) {
    return getDistanceMeters(region, position) <= region.radiusMeters;
  }

  async function emitRegionEvents(regions) {
    for (const region of regions) {
      const isInside = isInsideRegion(region, getState().position);
      await handleGeofenceEvent?.({ regionId: region.id, isInside });
    }
  }

  return {
    ...state,
    maxRegionCount: 20,
    async getPermission() {
      const { permission: status, hasRequestedBackgroundPermission } = getState();
      const canUpgrade = status === "foregroundOnly" && !hasRequestedBackgroundPermission;
      return { status, canAskAgain: status === "undetermined" || canUpgrade };
    },
    async requestForegroundPermission() {
      const { permission, promptResult } = getState();
      if (permission === "undetermined") {
        setState({ permission: promptResult === "granted" ? "foregroundOnly" : promptResult });
      }
    },
    async requestBackgroundPermission() {
      setState({ hasRequestedBackgroundPermission: true });
      if (getState().promptResult === "granted") {
        setState({ permission: "granted" });
      }
    },
    async getPosition() {
      const { permission, position } = getState();
      if (!STATUSES_WITH_POSITION.includes(permission)) {
        throw new Error(`getPosition needs location permission, got "${permission}"`);
      }
      return position;
    },
    defineGeofenceTask(handleEvent) {
      handleGeofenceEvent = handleEvent;
    },
    async startGeofencing(regions) {
      const { permission } = getState();
      if (permission !== "granted") {
        throw new Error(`startGeofencing needs background permission, got "${permission}"`);
      }
      setState({ regions });
      // Like both platforms, reports Enter or Exit for every region on registration.
      emitRegionEvents(regions);
    },
    stopGeofencing: async () => setState({ regions: [] }),

    /** Moves the device, and resolves once the geofence events of the move are handled. */
    async moveDevice(position) {
      const { regions, position: previousPosition } = getState();
      setState({ position });
      const crossedRegions = regions.filter(
        (region) => isInsideRegion(region, position) !== isInsideRegion(region, previousPosition),
      );
      await emitRegionEvents(crossedRegions);
    },
  };
}
