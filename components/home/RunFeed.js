import Animated, { FadeInDown } from "react-native-reanimated";
import { useSelector } from "react-redux";

import FriendRunCard from "./FriendRunCard";
import IncomingDeliveryCard from "./IncomingDeliveryCard";
import OwnRunCard from "./OwnRunCard";
import ScheduledRunRow from "./ScheduledRunRow";
import useCurrentTime from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import { selectOwnActiveRun, selectPendingSurprises } from "../../state/runs/selectors";
import { selectUnrevealedSurprises } from "../../state/settlements/revealedSurprises";
import { selectBalances, selectUnsettledRuns } from "../../state/settlements/selectors";
import { DAY_MS, HOUR_MS } from "../../utils/dates";
import { isRunActive } from "../../utils/runs";
import DoubleTapGuard from "../common/DoubleTapGuard";
import SectionedList from "../common/SectionedList";
import buildOutstandingSection from "../settlements/buildOutstandingSection";
import PendingSurpriseCard from "../surprises/PendingSurpriseCard";
import ReceivedSurpriseCard from "../surprises/ReceivedSurpriseCard";

// Reveals are recorded per device, so without a limit a new device would list old surprises.
const MAX_SURPRISE_AGE_MS = 7 * DAY_MS;

/** The sections of Home. Other props go to the SectionedList. */
export default function RunFeed({ unfinishedRuns, incomingRequests, ...listProps }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(HOUR_MS);
  const ownRun = useSelector(selectOwnActiveRun);
  const pendingSurprises = useSelector(selectPendingSurprises);
  const receivedSurprises = useSelector(selectUnrevealedSurprises).filter(
    ({ deliveredAt }) => currentTime - Date.parse(deliveredAt) < MAX_SURPRISE_AGE_MS,
  );
  const unsettledRuns = useSelector(selectUnsettledRuns);
  const balances = useSelector(selectBalances);
  const friendRuns = unfinishedRuns.filter((run) => isRunActive(run) && run.id !== ownRun?.id);
  const scheduledRuns = unfinishedRuns.filter((run) => run.status === "scheduled");

  const sections = [
    {
      title: t("home.sections.ownRun"),
      cards: ownRun ? [<OwnRunCard key={ownRun.id} run={ownRun} />] : [],
    },
    {
      title: t("home.sections.active"),
      cards: friendRuns.map((run) => (
        <Animated.View key={run.id} entering={FadeInDown}>
          <FriendRunCard run={run} />
        </Animated.View>
      )),
    },
    {
      title: t("home.sections.deliveries"),
      cards: incomingRequests.map((request) => (
        <IncomingDeliveryCard key={request.id} request={request} />
      )),
    },
    {
      title: t("surprises.heading"),
      cards: [
        ...receivedSurprises.map((request) => (
          <ReceivedSurpriseCard key={request.id} request={request} />
        )),
        ...pendingSurprises.map((request) => (
          <DoubleTapGuard key={request.id} layoutKey={pendingSurprises.length}>
            <PendingSurpriseCard request={request} />
          </DoubleTapGuard>
        )),
      ],
    },
    {
      title: t("home.sections.scheduled"),
      rows: scheduledRuns.map((run) => <ScheduledRunRow key={run.id} run={run} />),
    },
    buildOutstandingSection({ unsettledRuns, balances }, t),
  ];

  return <SectionedList {...listProps} sections={sections} />;
}
