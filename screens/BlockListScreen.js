import { useSelector } from "react-redux";

import UserList from "../components/circles/UserList";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import Screen from "../components/common/Screen";
import BlockedUserRow from "../components/moderation/BlockedUserRow";
import UnblockSheet from "../components/moderation/UnblockSheet";
import StepIntro from "../components/onboarding/StepIntro";
import useSheetTarget from "../hooks/useSheetTarget";
import useTranslation from "../hooks/useTranslation";
import { selectBlockedUserIds } from "../state/circles/selectors";

export default function BlockListScreen() {
  const { t } = useTranslation();
  const userIds = useSelector(selectBlockedUserIds);
  const { target, openSheet, sheetProps } = useSheetTarget();
  const isEmpty = userIds.length === 0;

  return (
    <Screen section="profile" title={t("moderation.blocked.title")} isScrollable={isEmpty}>
      {isEmpty ? (
        <FirstSyncGate>
          <EmptyView
            emoji=":sunflower:"
            satellites={[":waving-hand:", ":house-with-garden:", ":hot-beverage:"]}
            title={t("moderation.blocked.emptyTitle")}
            message={t("moderation.blocked.emptyMessage")}
          />
        </FirstSyncGate>
      ) : (
        <UserList
          userIds={userIds}
          header={<StepIntro emoji=":locked:" message={t("moderation.blocked.hint")} />}
          renderRow={(userId) => <BlockedUserRow userId={userId} onUnblock={openSheet} />}
        />
      )}
      {target && <UnblockSheet {...sheetProps} {...target} />}
    </Screen>
  );
}
