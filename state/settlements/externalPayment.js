/**
 * The payment for which Venmo or Zelle was opened. Neither reports a result, so the app asks. It is
 * persisted because the system may end the app while the user is paying.
 */
import { createSlice } from "@reduxjs/toolkit";

import { buildVenmoUrls, buildZelleUrl } from "../../utils/paymentLinks";

const externalPaymentSlice = createSlice({
  name: "externalPayment",
  initialState: { current: null },
  reducers: {
    externalPaymentStarted: (_state, { payload }) => ({ current: payload }),
    externalPaymentEnded: () => ({ current: null }),
  },
});

export const { externalPaymentEnded } = externalPaymentSlice.actions;

export const selectExternalPayment = (state) => state.externalPayment.current;

/** Takes the options of buildVenmoUrls. Opens Venmo's website when its app is not installed. */
export function openVenmo(options) {
  return (_dispatch, _getState, { services: { linking } }) => {
    const { appUrl, webUrl } = buildVenmoUrls(options);
    return linking.openUrl(appUrl).catch(() => linking.openUrl(webUrl));
  };
}

/** `payment` is the payload of `createPayment`, with the amounts that the user sees now. */
export function startExternalPayment({ payee, amountCents, note, payment }) {
  return async (dispatch, _getState, { services, flushStorage }) => {
    const handle = payment.method === "venmo" ? payee.venmoHandle : payee.zelleHandle;
    dispatch(
      externalPaymentSlice.actions.externalPaymentStarted({
        payeeId: payee.id,
        handle,
        amountCents,
        payment,
      }),
    );
    await flushStorage();
    try {
      if (payment.method === "venmo") {
        await dispatch(openVenmo({ transaction: "pay", handle, amountCents, note }));
      } else {
        await services.system.copyText(handle);
        await services.linking.openUrl(buildZelleUrl({ handle, displayName: payee.displayName }));
      }
    } catch (error) {
      dispatch(externalPaymentEnded());
      throw error;
    }
  };
}

export default externalPaymentSlice.reducer;
