/** The environment in which the Expo CLI makes no network request. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  ...process.env,
  NODE_ENV: "production",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: "1",
};
