import { useDispatch, useSelector } from "react-redux";

import useAsyncAction from "./useAsyncAction";
import useTranslation from "./useTranslation";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import { selectUserId } from "../state/session";
import { openVenmo, startExternalPayment } from "../state/settlements/externalPayment";
import { createPayment, updateSettlement } from "../state/settlements/mutations";
import { selectUserById } from "../state/users";
import { formatCents } from "../utils/money";
import { buildPayment, getCounterpartyId, sumCreditCents } from "../utils/settlements";

/** Returns the ways to settle `settlements`, which are all between the user and one other person. */
export default function usePayment(settlements) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const showSnackbar = useShowSnackbar();
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const counterpartyId = getCounterpartyId(settlements[0], userId);
  const counterparty = useSelector((state) => selectUserById(state, counterpartyId));
  const creditCents = sumCreditCents(settlements, userId);
  const amountCents = Math.abs(creditCents);
  // Venmo notes can be public, so this names neither the items nor the store.
  const note = t("settlements.payment.note");

  const { runAction: openPaymentApp } = useAsyncAction((thunk) =>
    dispatch(thunk).catch(() => showSnackbar({ messageKey: "settlements.payment.openFailed" })),
  );

  function reopenSettlements() {
    settlements.forEach(({ id }) => dispatch(updateSettlement({ requestId: id, state: "open" })));
  }

  function markPaid() {
    dispatch(createPayment(buildPayment(settlements, "other")));
    system.playSuccessHaptic();
    const messageKey = "settlements.payment.recorded";
    const values = { amount: formatCents(amountCents) };
    // A single settlement has its own Reopen, and reopening would erase an earlier partial payment.
    if (settlements.length > 1 && settlements.every(({ state }) => state === "open")) {
      showSnackbar({ messageKey, values, actionKey: "common.undo", onAction: reopenSettlements });
    } else {
      system.announceMessage(t(messageKey, values));
    }
  }

  function startPayment(method) {
    const payment = buildPayment(settlements, method);
    openPaymentApp(startExternalPayment({ payee: counterparty, amountCents, note, payment }));
  }

  function requestPayment() {
    const handle = counterparty.venmoHandle;
    openPaymentApp(openVenmo({ transaction: "charge", handle, amountCents, note }));
  }

  const methods = [
    counterparty?.venmoHandle && "venmo",
    counterparty?.zelleHandle && "zelle",
  ].filter(Boolean);
  return {
    counterpartyId,
    creditCents,
    paymentMethods: creditCents < 0 ? methods : [],
    canRequestPayment: creditCents > 0 && methods.includes("venmo"),
    markPaid,
    startPayment,
    requestPayment,
  };
}
