import { useDispatch } from "react-redux";

import HouseholdCard from "./HouseholdCard";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { acceptHouseholdInvitation, leaveHousehold } from "../../state/shoppingList/households";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";

export default function ReceivedInvitationCard({ invitation }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const { firstName } = useUserName(invitation.inviterId);
  const acceptAction = useAsyncAction(() => dispatch(acceptHouseholdInvitation(invitation.id)));
  const declineAction = useAsyncAction(() => dispatch(leaveHousehold(invitation.id)));

  return (
    <HouseholdCard
      userId={invitation.inviterId}
      title={t("list.household.received", { name: firstName })}
      message={t("list.household.receivedMessage", { name: firstName })}
    >
      <ErrorBanner message={acceptAction.errorMessage ?? declineAction.errorMessage} />
      <PillButton
        label={t("list.household.accept")}
        isLoading={acceptAction.isRunning}
        disabled={declineAction.isRunning}
        onPress={acceptAction.runAction}
      />
      <PillButton
        isCompact
        variant="plain"
        label={t("list.household.decline")}
        isLoading={declineAction.isRunning}
        disabled={acceptAction.isRunning}
        onPress={declineAction.runAction}
      />
    </HouseholdCard>
  );
}
