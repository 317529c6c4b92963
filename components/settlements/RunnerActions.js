import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import usePayment from "../../hooks/usePayment";
import useTranslation from "../../hooks/useTranslation";
import { deliverRequest } from "../../state/runs/mutations";
import { selectPendingSurprises } from "../../state/runs/selectors";
import { updateSettlement } from "../../state/settlements/mutations";
import { isAwaitingPrices, isPayable } from "../../utils/settlements";
import Banner from "../common/Banner";
import ButtonRow from "../common/ButtonRow";
import PillButton from "../common/PillButton";

/** The runner's next steps for one person. The most likely one is the primary button. */
export default function RunnerActions({ receipt: { request, settlement } }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const { t } = useTranslation();
  const { markPaid } = usePayment([settlement]);
  const { id: requestId, runId, requesterId } = request;
  const hasSurprise = useSelector(selectPendingSurprises).some(
    (surprise) => surprise.runId === runId && surprise.requesterId === requesterId,
  );
  const isDelivered = request.status === "delivered";
  const nextStepProps = {
    isCompact: true,
    variant: isDelivered ? "primary" : "secondary",
    style: styles.button,
  };

  function handleWaive() {
    dispatch(updateSettlement({ requestId, state: "waived" }));
    system.playSuccessHaptic();
  }

  function handleDeliver() {
    dispatch(deliverRequest({ id: requestId }));
    system.playSuccessHaptic();
  }

  return (
    <>
      {settlement.payeeId && (
        <ButtonRow>
          {isAwaitingPrices(settlement) && (
            <PillButton
              {...nextStepProps}
              label={t("settlements.prices.add")}
              onPress={() =>
                navigation.navigate("PriceEntry", { runId, requestId, unpricedOnly: true })
              }
            />
          )}
          {isPayable(settlement) && (
            <PillButton
              {...nextStepProps}
              label={t("settlements.payment.markPaid")}
              onPress={markPaid}
            />
          )}
          {settlement.state === "open" && (
            <PillButton
              {...nextStepProps}
              variant="secondary"
              label={t("settlements.waive")}
              onPress={handleWaive}
            />
          )}
        </ButtonRow>
      )}
      {!isDelivered && hasSurprise && (
        <Banner emoji=":wrapped-gift:" message={t("settlements.delivery.includesSurprise")} />
      )}
      {!isDelivered && (
        <PillButton
          isCompact
          icon="home-outline"
          label={t("settlements.delivery.markDelivered")}
          onPress={handleDeliver}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
