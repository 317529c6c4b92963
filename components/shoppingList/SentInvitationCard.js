import { useDispatch } from "react-redux";

import HouseholdCard from "./HouseholdCard";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { leaveHousehold } from "../../state/shoppingList/households";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";

export default function SentInvitationCard({ invitation }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const { firstName } = useUserName(invitation.inviteeId);
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    dispatch(leaveHousehold(invitation.id)),
  );

  return (
    <HouseholdCard
      userId={invitation.inviteeId}
      title={t("list.household.sent", { name: firstName })}
      message={t("list.household.sentMessage", { name: firstName })}
    >
      <ErrorBanner message={errorMessage} />
      <PillButton
        variant="secondary"
        label={t("list.household.withdraw")}
        isLoading={isRunning}
        onPress={runAction}
      />
    </HouseholdCard>
  );
}
