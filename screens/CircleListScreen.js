import { useSelector } from "react-redux";

import ThreadListButton from "../components/chat/ThreadListButton";
import CircleCard from "../components/circles/CircleCard";
import FriendRow from "../components/circles/FriendRow";
import PendingInvites from "../components/circles/PendingInvites";
import UserList from "../components/circles/UserList";
import Card from "../components/common/Card";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import ListRow from "../components/common/ListRow";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import Tile from "../components/common/Tile";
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
  const openCreation = () => navigation.navigate("CircleCreation");
  const openLinkEntry = () => navigation.navigate("InviteLinkEntry");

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
            <PillButton icon="people" label={t("circles.create.title")} onPress={openCreation} />
            <PillButton
              variant="secondary"
              label={t("invites.entry.action")}
              onPress={openLinkEntry}
            />
          </EmptyView>
        </FirstSyncGate>
      </Screen>
    );
  }

  const header = (
    <>
      <PendingInvites />
      <SectionHeading title={t("circles.list.yourCircles")} />
      {circles.map((circle) => (
        <CircleCard key={circle.id} circle={circle} />
      ))}
      <Card hasRows>
        <ListRow
          leading={<Tile icon="add" />}
          title={t("circles.create.title")}
          titleColor="accent"
          onPress={openCreation}
        />
        <ListRow
          leading={<Tile icon="link-outline" />}
          title={t("invites.entry.action")}
          titleColor="accent"
          onPress={openLinkEntry}
        />
      </Card>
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
