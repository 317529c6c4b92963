import { useState } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../../contexts/ServicesContext";
import useTranslation from "../../hooks/useTranslation";
import { deliverRequest } from "../../state/runs/mutations";
import ConfirmSheet from "../common/ConfirmSheet";
import PillButton from "../common/PillButton";

// With fewer, marking each one takes no more taps than this button and its confirmation.
const MIN_REQUEST_COUNT = 3;

export default function DeliverAllButton({ requests }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const openRequests = requests.filter(({ status }) => status === "open");

  function handleConfirm() {
    openRequests.forEach(({ id }) => dispatch(deliverRequest({ id })));
    system.playSuccessHaptic();
    setIsConfirming(false);
  }

  return (
    <>
      {openRequests.length >= MIN_REQUEST_COUNT && (
        <PillButton
          variant="secondary"
          icon="checkmark-done"
          label={t("settlements.delivery.all.label")}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        emoji=":shopping-bags:"
        title={t("settlements.delivery.all.title")}
        message={t("settlements.delivery.all.message")}
        confirmLabel={t("settlements.delivery.all.confirm")}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
