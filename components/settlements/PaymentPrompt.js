import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import LargeAmount from "./LargeAmount";
import { useServices } from "../../contexts/ServicesContext";
import { ThemeProvider } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import {
  externalPaymentEnded,
  selectExternalPayment,
} from "../../state/settlements/externalPayment";
import { createPayment } from "../../state/settlements/mutations";
import { formatZelleHandle } from "../../utils/accountFields";
import Card from "../common/Card";
import ConfirmSheet from "../common/ConfirmSheet";
import ThemedText from "../common/ThemedText";

/** Awaits the user's return from Venmo or Zelle, and asks whether the payment went through. */
export default function PaymentPrompt() {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { t } = useTranslation();
  // The answer is stored at once; this copy keeps the sheet's content while it closes.
  const [answeredPayment, setAnsweredPayment] = useState(null);
  const externalPayment = useSelector(selectExternalPayment) ?? answeredPayment;
  const { firstName } = useUserName(externalPayment?.payeeId);

  if (!externalPayment) {
    return null;
  }
  const { payment, handle, amountCents } = externalPayment;
  const handleText = payment.method === "zelle" ? formatZelleHandle(handle) : handle;

  function handleConfirm() {
    dispatch(createPayment(payment));
    system.playSuccessHaptic();
    handleClose();
  }

  function handleClose() {
    setAnsweredPayment(externalPayment);
    dispatch(externalPaymentEnded());
  }

  return (
    <ThemeProvider section="receipts">
      <ConfirmSheet
        isVisible={!answeredPayment}
        emoji=":money-with-wings:"
        title={t("settlements.prompt.title")}
        confirmLabel={t("settlements.prompt.confirm")}
        cancelLabel={t("settlements.prompt.cancel")}
        onConfirm={handleConfirm}
        onClose={handleClose}
        onHidden={() => setAnsweredPayment(null)}
      >
        <Card>
          <LargeAmount cents={amountCents} />
          <ThemedText color="secondaryText" align="center">
            {t(`settlements.prompt.${payment.method}`, { name: firstName, handle: handleText })}
          </ThemedText>
        </Card>
      </ConfirmSheet>
    </ThemeProvider>
  );
}
