import receiptArchive from "./archive";
import { startArchiveRetention } from "./archiveRetention";
import externalPayment from "./externalPayment";
import * as mutations from "./mutations";
import revealedSurprises from "./revealedSurprises";

export default {
  mutations,
  accountReducers: { externalPayment, revealedSurprises },
  transientReducers: { receiptArchive },
  startEffects: startArchiveRetention,
};
