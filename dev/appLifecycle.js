// Long enough for the app to save its drafts and its queue.
const BACKGROUND_DURATION_MS = 300;

// What belongs to the device, and so outlives the app's process.
const DEVICE_FIELDS_BY_SERVICE = {
  system: ["network"],
  contacts: ["permission"],
  location: ["permission", "promptResult", "position"],
  media: ["cameraPermission", "base64ByFileName"],
  notifications: ["permission", "pushToken"],
};

function moveToBackground({ system }) {
  system.setState({ isForeground: false });
  return new Promise((resolve) => setTimeout(resolve, BACKGROUND_DURATION_MS));
}

/** Leaves the app and returns, which is when a phone reads a changed permission. */
export async function simulateSettingsVisit(services) {
  await moveToBackground(services);
  services.system.setState({ isForeground: true });
}

/** Reloads the app's frame. The preview page holds the device's state for `restoreDeviceState`. */
export async function restartApp(services) {
  await moveToBackground(services);
  window.parent.deviceState = Object.entries(DEVICE_FIELDS_BY_SERVICE).flatMap(([name, fields]) =>
    fields.map((field) => ({ name, field, value: services[name].getState()[field] })),
  );
  window.location.reload();
}

export function restoreDeviceState(services) {
  for (const { name, field, value } of window.parent.deviceState ?? []) {
    services[name].setState({ [field]: value });
  }
}
