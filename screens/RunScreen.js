import { useSelector } from "react-redux";

import UnavailableScreen from "../components/common/UnavailableScreen";
import MemberRunView from "../components/runs/member/MemberRunView";
import FinishedRunView from "../components/runs/runner/FinishedRunView";
import RunnerView from "../components/runs/runner/RunnerView";
import usePeriodicSync from "../hooks/usePeriodicSync";
import { selectRunById } from "../state/runs/selectors";
import { selectUserId } from "../state/session";
import { isRunActive, isRunFinished } from "../utils/runs";

export default function RunScreen({ route }) {
  const { runId } = route.params;
  const run = useSelector((state) => selectRunById(state, runId));
  const userId = useSelector(selectUserId);
  usePeriodicSync(Boolean(run) && isRunActive(run));

  if (!run) {
    return <UnavailableScreen entityName="run" />;
  }
  const OwnRunView = isRunFinished(run) ? FinishedRunView : RunnerView;
  const RunView = run.runnerId === userId ? OwnRunView : MemberRunView;
  return <RunView key={runId} run={run} />;
}
