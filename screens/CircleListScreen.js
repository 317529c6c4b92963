import { useSelector } from "react-redux";

import ThreadListButton from "../components/chat/ThreadListButton";
import CircleRow from "../components/circles/CircleRow";
import FriendRow from "../components/circles/FriendRow";
import PendingInvites from "../components/circles/PendingInvites";
import UserList from "../components/circles/UserList";
import Card from "../components/common/Card";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import useTranslation from "../hooks/useTranslation";
import { selectCircles, selectFriends } from "../state/circles/selectors";

export default function CircleListScreen({ navigation }) {
  const { t } = useTranslation();
  const circles = useSelector(selectCircles);
  const friends = useSelector(selectFriends);

  const screenProps = {
    section: "circles",
    title: t("common.tabs.circles"),
    headerAction: <ThreadListButton />,
  };
  const createButton = (
    <PillButton
      icon="people"
      label={t("circles.create.title")}
      onPress={() => navigation.navigate("CircleCreation")}
    />
  );
  const joinButton = (
    <PillButton
      variant="secondary"
      label={t("invites.entry.action")}
      onPress={() => navigation.navigate("InviteLinkEntry")}
    />
  );

  if (circles.length === 0) {
    return (
      <Screen {...screenProps} isRefreshable>
        <PendingInvites />
        <FirstSyncGate>
          <EmptyView
            emoji=":house-with-garden:"
            satellites={[
              ":old-woman-medium:",
              ":man-beard-light:",
              ":woman-red-hair-medium-dark:",
              ":girl-medium-light:",
              ":man-curly-hair-medium-dark:",
            ]}
            title={t("circles.list.emptyTitle")}
            message={t("circles.list.emptyMessage")}
          >
            {createButton}
            {joinButton}
          </EmptyView>
        </FirstSyncGate>
      </Screen>
    );
  }

  const header = (
    <>
      <PendingInvites />
      <SectionHeading title={t("circles.list.yourCircles")} />
      <Card hasRows>
        {circles.map((circle) => (
          <CircleRow key={circle.id} circle={circle} />
        ))}
      </Card>
      {createButton}
      {joinButton}
      {friends.length > 0 && <SectionHeading title={t("circles.list.friends")} />}
    </>
  );

  return (
    <Screen {...screenProps} isScrollable={false}>
      <UserList
        userIds={friends.map((friend) => friend.id)}
        header={header}
        renderRow={(userId) => <FriendRow userId={userId} />}
      />
    </Screen>
  );
}
