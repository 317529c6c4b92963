import { isAvailableAsync, sendSMSAsync } from "expo-sms";

export default {
  isAvailable: isAvailableAsync,
  /** Opens one composer. Resolves with "sent" or "cancelled" on iOS, and "unknown" on Android. */
  composeMessage: async (recipients, body) => (await sendSMSAsync(recipients, body)).result,
};
