import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import AcceptedProposalNotice from "./AcceptedProposalNotice";
import FinishRunButton from "./FinishRunButton";
import RemovalNotice from "./RemovalNotice";
import ScheduledRunActions from "./ScheduledRunActions";
import { SPACING } from "../../../config/theme";
import { useServices } from "../../../contexts/ServicesContext";
import useIsArrivalStatusFixed from "../../../hooks/useIsArrivalStatusFixed";
import useTranslation from "../../../hooks/useTranslation";
import { updateRun } from "../../../state/runs/mutations";
import PillButton from "../../common/PillButton";
import ArrivalStatus from "../../location/ArrivalStatus";

export default function RunnerFooter({ run }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { t } = useTranslation();
  const arrivalStatus = useIsArrivalStatusFixed(run) && <ArrivalStatus runId={run.id} />;

  function handleArrival() {
    system.playSuccessHaptic();
    dispatch(updateRun({ id: run.id, status: "arrived" }));
  }

  if (run.status === "scheduled") {
    return (
      <>
        {arrivalStatus}
        <ScheduledRunActions runId={run.id} />
      </>
    );
  }
  return (
    <>
      {arrivalStatus}
      <RemovalNotice runId={run.id} />
      <AcceptedProposalNotice runId={run.id} />
      {run.status === "live" ? (
        <View style={styles.buttons}>
          <FinishRunButton runId={run.id} variant="secondary" label={t("common.done")} />
          <PillButton
            icon="location"
            label={t("shopping.arrive")}
            onPress={handleArrival}
            style={styles.mainButton}
          />
        </View>
      ) : (
        <FinishRunButton runId={run.id} icon="bag-check" label={t("shopping.finish.action")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: SPACING.sm },
  mainButton: { flex: 1 },
});
