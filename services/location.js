import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";

const GEOFENCE_TASK_NAME = "totealong-geofence";
const MAX_CACHED_POSITION_AGE_MS = 60_000;

/**
 * @typedef {object} LocationPermission
 * @property {"undetermined"|"denied"|"servicesOff"|"approximate"|"foregroundOnly"|"granted"} status
 *   Geofences work only when it is "granted".
 * @property {boolean} canAskAgain Whether the system would show its prompt for the missing part.
 */

/** @returns {Promise<LocationPermission>} */
async function getPermission() {
  if (!(await Location.hasServicesEnabledAsync())) {
    return { status: "servicesOff", canAskAgain: false };
  }
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) {
    return { status: foreground.status, canAskAgain: foreground.canAskAgain };
  }
  if (foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse") {
    return { status: "approximate", canAskAgain: false };
  }
  const { granted, canAskAgain } = await Location.getBackgroundPermissionsAsync();
  return { status: granted ? "granted" : "foregroundOnly", canAskAgain };
}

export default {
  maxRegionCount: Platform.select({ ios: 20, android: 100 }),
  getPermission,
  requestForegroundPermission: () => Location.requestForegroundPermissionsAsync(),
  requestBackgroundPermission: () => Location.requestBackgroundPermissionsAsync(),

  /** Resolves with `{lat, lon}`. Rejects without permission or without a position fix. */
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
    return { lat: coords.latitude, lon: coords.longitude };
  },

  /** `handleEvent` receives `{regionId, isInside}`, and the app stays awake until it resolves. */
  defineGeofenceTask(handleEvent) {
    TaskManager.defineTask(GEOFENCE_TASK_NAME, async ({ data, error }) => {
      // iOS reports Exit with an Unknown state when it cannot get a position, as happens indoors.
      if (!error && data.region.state !== Location.GeofencingRegionState.Unknown) {
        const isInside = data.eventType === Location.GeofencingEventType.Enter;
        await handleEvent({ regionId: data.region.identifier, isInside });
      }
    });
  },

  /** Replaces the monitored regions with `regions`, each `{id, lat, lon, radiusMeters}`. */
  startGeofencing: (regions) =>
    Location.startGeofencingAsync(
      GEOFENCE_TASK_NAME,
      regions.map(({ id, lat, lon, radiusMeters }) => ({
        identifier: id,
        latitude: lat,
        longitude: lon,
        radius: radiusMeters,
      })),
    ),

  // expo-location's own stop functions reject on Android once the permission has been revoked.
  async stopGeofencing() {
    if (await TaskManager.isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
      await TaskManager.unregisterTaskAsync(GEOFENCE_TASK_NAME);
    }
  },
};
