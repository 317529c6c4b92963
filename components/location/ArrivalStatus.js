import { useSelector } from "react-redux";

import ArrivalModeBanner from "./ArrivalModeBanner";
import SavePositionBanner from "./SavePositionBanner";
import useTranslation from "../../hooks/useTranslation";
import { selectMonitoredRun } from "../../state/location/regions";
import { canAdvanceStatus } from "../../utils/runs";
import Banner from "../common/Banner";

/** Shows the runner how their arrival is detected. Renders nothing for anyone else's run. */
export default function ArrivalStatus({ runId }) {
  const { t } = useTranslation();
  const run = useSelector(selectMonitoredRun);

  if (run?.id !== runId) {
    return null;
  }
  if (canAdvanceStatus(run, "arrived")) {
    return <ArrivalModeBanner chainName={run.chainName} />;
  }
  if (run.departedAt) {
    return <Banner icon="walk-outline" message={t("location.departed")} />;
  }
  return <SavePositionBanner run={run} />;
}
