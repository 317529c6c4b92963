import archiveReducer from "./archive";
import { startArchiveRetention } from "./archiveRetention";
import externalPaymentReducer from "./externalPayment";
import * as mutations from "./mutations";
import revealedSurprisesReducer from "./revealedSurprises";

export default {
  mutations,
  accountReducers: {
    externalPayment: externalPaymentReducer,
    revealedSurprises: revealedSurprisesReducer,
  },
  transientReducers: { receiptArchive: archiveReducer },
  startEffects: startArchiveRetention,
};
