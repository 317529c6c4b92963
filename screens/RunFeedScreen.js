import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import ThreadListButton from "../components/chat/ThreadListButton";
import PendingInvites from "../components/circles/PendingInvites";
import FirstSyncGate from "../components/common/FirstSyncGate";
import Screen from "../components/common/Screen";
import EmptyFeed from "../components/home/EmptyFeed";
import GoLiveButton from "../components/home/GoLiveButton";
import RunFeed from "../components/home/RunFeed";
import NotificationsButton from "../components/notifications/NotificationsButton";
import PermissionBanner from "../components/notifications/PermissionBanner";
import InvitationBanner from "../components/shoppingList/InvitationBanner";
import { SPACING } from "../config/theme";
import useCurrentTime from "../hooks/useCurrentTime";
import usePeriodicSync from "../hooks/usePeriodicSync";
import useTranslation from "../hooks/useTranslation";
import useUserName from "../hooks/useUserName";
import { selectCircles } from "../state/circles/selectors";
import { selectUnfinishedRuns } from "../state/runs/selectors";
import { selectUserId } from "../state/session";
import { selectIncomingRequests } from "../state/shopping/selectors";
import { isRunActive, isRunStale } from "../utils/runs";

const GO_LIVE_BUTTON_CLEARANCE = 76;

function getDayPeriod(time) {
  const hour = new Date(time).getHours();
  if (hour < 5 || hour >= 18) {
    return "evening";
  }
  return hour < 12 ? "morning" : "afternoon";
}

export default function RunFeedScreen() {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const userId = useSelector(selectUserId);
  const { firstName } = useUserName(userId);
  const hasCircles = useSelector((state) => selectCircles(state).length > 0);
  const incomingRequests = useSelector(selectIncomingRequests);
  const unfinishedRuns = useSelector(selectUnfinishedRuns).filter(
    (run) => run.runnerId === userId || !isRunStale(run, currentTime),
  );
  const hasRuns = unfinishedRuns.length + incomingRequests.length > 0;
  const greeting = hasCircles ? getDayPeriod(currentTime) : "welcome";
  usePeriodicSync(unfinishedRuns.some(isRunActive));

  const banners = (
    <>
      <PermissionBanner style={styles.banner} />
      <PendingInvites cardStyle={styles.banner} />
      <InvitationBanner style={styles.banner} />
    </>
  );
  const emptyView = (
    <FirstSyncGate>
      <EmptyFeed hasCircles={hasCircles} />
    </FirstSyncGate>
  );

  return (
    <Screen
      section="home"
      isScrollable={false}
      title={t("common.appName")}
      subtitle={t(`home.greeting.${greeting}`, { name: firstName })}
      leadingAction={<NotificationsButton />}
      headerAction={<ThreadListButton />}
      floatingAction={hasCircles && <GoLiveButton />}
    >
      <RunFeed
        unfinishedRuns={unfinishedRuns}
        incomingRequests={incomingRequests}
        ListHeaderComponent={banners}
        ListFooterComponent={hasRuns ? null : emptyView}
        ListFooterComponentStyle={styles.emptyView}
        contentContainerStyle={hasCircles && styles.contentAboveButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
  emptyView: { flexGrow: 1 },
  contentAboveButton: { paddingBottom: GO_LIVE_BUTTON_CLEARANCE },
});
