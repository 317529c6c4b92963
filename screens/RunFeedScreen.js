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
import OpenBalances from "../components/settlements/OpenBalances";
import InvitationBanner from "../components/shoppingList/InvitationBanner";
import PendingSurprises from "../components/surprises/PendingSurprises";
import useCurrentTime from "../hooks/useCurrentTime";
import usePeriodicSync from "../hooks/usePeriodicSync";
import useTranslation from "../hooks/useTranslation";
import useUserName from "../hooks/useUserName";
import { selectCircles } from "../state/circles/selectors";
import { selectUnfinishedRuns } from "../state/runs/selectors";
import { selectUserId } from "../state/session";
import { selectIncomingRequests } from "../state/shopping/selectors";
import { isRunActive, isRunStale } from "../utils/runs";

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
  const greeting = hasCircles ? getDayPeriod(currentTime) : "welcome";
  usePeriodicSync(unfinishedRuns.some(isRunActive));

  return (
    <Screen
      section="home"
      isRefreshable
      title={t("common.appName")}
      subtitle={t(`home.greeting.${greeting}`, { name: firstName })}
      leadingAction={<NotificationsButton />}
      headerAction={<ThreadListButton />}
      floatingAction={hasCircles && <GoLiveButton />}
    >
      <PermissionBanner />
      <PendingInvites />
      <InvitationBanner />
      <RunFeed unfinishedRuns={unfinishedRuns} incomingRequests={incomingRequests} />
      <PendingSurprises />
      <OpenBalances />
      {unfinishedRuns.length + incomingRequests.length === 0 && (
        <FirstSyncGate>
          <EmptyFeed hasCircles={hasCircles} />
        </FirstSyncGate>
      )}
    </Screen>
  );
}
