import Animated, { FadeInDown } from "react-native-reanimated";
import { useSelector } from "react-redux";

import FriendRunCard from "./FriendRunCard";
import IncomingDeliveryRow from "./IncomingDeliveryRow";
import OwnRunCard from "./OwnRunCard";
import ScheduledRunRow from "./ScheduledRunRow";
import useTranslation from "../../hooks/useTranslation";
import { selectOwnActiveRun } from "../../state/runs/selectors";
import { isRunActive } from "../../utils/runs";
import Card from "../common/Card";
import SectionHeading from "../common/SectionHeading";

export default function RunFeed({ unfinishedRuns, incomingRequests }) {
  const { t } = useTranslation();
  const ownRun = useSelector(selectOwnActiveRun);
  const friendRuns = unfinishedRuns.filter((run) => isRunActive(run) && run.id !== ownRun?.id);
  const scheduledRuns = unfinishedRuns.filter((run) => run.status === "scheduled");

  return (
    <>
      {ownRun && (
        <>
          <SectionHeading title={t("home.sections.ownRun")} />
          <OwnRunCard run={ownRun} />
        </>
      )}
      {friendRuns.length > 0 && <SectionHeading title={t("home.sections.active")} />}
      {friendRuns.map((run) => (
        <Animated.View key={run.id} entering={FadeInDown}>
          <FriendRunCard run={run} />
        </Animated.View>
      ))}
      {incomingRequests.length > 0 && (
        <>
          <SectionHeading title={t("home.sections.deliveries")} />
          <Card hasRows>
            {incomingRequests.map((request) => (
              <IncomingDeliveryRow key={request.id} request={request} />
            ))}
          </Card>
        </>
      )}
      {scheduledRuns.length > 0 && (
        <>
          <SectionHeading title={t("home.sections.scheduled")} />
          <Card hasRows>
            {scheduledRuns.map((run) => (
              <ScheduledRunRow key={run.id} run={run} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
