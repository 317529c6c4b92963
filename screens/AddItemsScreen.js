import { useState } from "react";
import { useSelector } from "react-redux";

import UnavailableScreen from "../components/common/UnavailableScreen";
import ListEditor from "../components/runs/editor/ListEditor";
import { selectRunById } from "../state/runs/selectors";

export default function AddItemsScreen({ route }) {
  const { runId, requesterId } = route.params;
  const run = useSelector((state) => selectRunById(state, runId));
  const [initialRun] = useState(run);

  if (!run && !initialRun) {
    return <UnavailableScreen entityName="run" />;
  }
  // A run that disappears meanwhile counts as cancelled, so the editor keeps what was typed.
  return (
    <ListEditor run={run ?? { ...initialRun, status: "cancelled" }} requesterId={requesterId} />
  );
}
