import { useDispatch } from "react-redux";

import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { inviteHouseholdPartner } from "../../state/shoppingList/households";
import ErrorBanner from "../common/ErrorBanner";
import ListRow from "../common/ListRow";
import PillButton from "../common/PillButton";
import UserAvatar from "../common/UserAvatar";

export default function HouseholdCandidateRow({ friend }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const { runAction, isRunning, errorMessage } = useAsyncAction(() =>
    dispatch(inviteHouseholdPartner(friend.id)),
  );

  return (
    <>
      <ListRow
        leading={<UserAvatar userId={friend.id} />}
        title={friend.displayName}
        trailing={
          <PillButton
            isCompact
            variant="secondary"
            label={t("list.household.invite")}
            aria-label={t("list.household.inviteLabel", { name: friend.displayName })}
            isLoading={isRunning}
            onPress={runAction}
          />
        }
      />
      <ErrorBanner message={errorMessage} />
    </>
  );
}
