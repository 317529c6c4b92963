import { startLocationEffects } from "./effects";
import { handleGeofenceEvent } from "./geofenceEvents";
import geofencesReducer from "./geofences";
import nudgesReducer from "./nudges";
import permissionReducer, { backgroundRequestReducer } from "./permission";
import promptReducer from "./prompts";

export default {
  deviceReducers: { backgroundLocationRequest: backgroundRequestReducer },
  accountReducers: { geofences: geofencesReducer, nudges: nudgesReducer },
  transientReducers: { locationPermission: permissionReducer, locationPrompt: promptReducer },
  startEffects: startLocationEffects,
  registerBackgroundTasks(services, dispatchInBackground) {
    services.location.defineGeofenceTask((event) =>
      dispatchInBackground(handleGeofenceEvent(event)),
    );
  },
};
