import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import HouseholdCard from "./HouseholdCard";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { leaveHousehold, selectPartnerId } from "../../state/shoppingList/households";
import ConfirmSheet from "../common/ConfirmSheet";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";

export default function ActiveHouseholdCard({ household }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const partnerId = useSelector(selectPartnerId);
  const { firstName } = useUserName(partnerId);
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction, isRunning, errorMessage } = useAsyncAction(() => {
    setIsConfirming(false);
    return dispatch(leaveHousehold(household.id));
  });

  return (
    <HouseholdCard
      userId={partnerId}
      title={t("list.household.active", { name: firstName })}
      message={t("list.household.activeMessage")}
    >
      <ErrorBanner message={errorMessage} />
      <PillButton
        variant="danger"
        label={t("list.household.stop")}
        isLoading={isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t("list.household.stopTitle", { name: firstName })}
        message={t("list.household.stopMessage")}
        confirmLabel={t("list.household.stopConfirm")}
        onConfirm={runAction}
        onClose={() => setIsConfirming(false)}
      />
    </HouseholdCard>
  );
}
