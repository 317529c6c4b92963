// The server's notifications/relay_messages.py repeats these three values.
export const LIVE_ACTIVITY_NAME = "RunActivity";
export const ACTIVE_RUN_URL = "totealong://active-run";
/** The id of Android's ongoing notification, and of its channel. */
export const ONGOING_NOTIFICATION_ID = "activeRun";
