import { useSelector } from "react-redux";

import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import RunForm from "../components/goLive/RunForm";
import useTranslation from "../hooks/useTranslation";
import { selectCircles } from "../state/circles/selectors";
import { selectRunById } from "../state/runs/selectors";

/** Starts or schedules a run, to `storeName` if given. With `runId`, edits that scheduled run. */
export default function GoLiveScreen({ navigation, route }) {
  const { runId, storeName } = route.params ?? {};
  const { t } = useTranslation();
  const hasCircles = useSelector((state) => selectCircles(state).length > 0);
  const editedRun = useSelector((state) => selectRunById(state, runId));
  const screenProps = {
    section: "home",
    leadingButton: "close",
    title: t(runId ? "goLive.editTitle" : "goLive.title"),
  };

  if (runId && editedRun?.status !== "scheduled") {
    return (
      <Screen {...screenProps}>
        <EmptyView
          emoji=":spiral-calendar:"
          satellites={[":hourglass-not-done:", ":shopping-cart:", ":memo:"]}
          title={t("goLive.notEditable.title")}
          message={t("goLive.notEditable.message")}
        >
          <PillButton label={t("common.ok")} onPress={() => navigation.goBack()} />
        </EmptyView>
      </Screen>
    );
  }
  if (!hasCircles) {
    return (
      <Screen {...screenProps}>
        <FirstSyncGate>
          <EmptyView
            emoji=":megaphone:"
            satellites={[":house-with-garden:", ":old-woman-medium:", ":man-beard-light:"]}
            title={t("goLive.noCircles.title")}
            message={t("goLive.noCircles.message")}
          >
            <PillButton
              icon="people"
              label={t("goLive.noCircles.action")}
              onPress={() => navigation.replace("CircleCreation")}
            />
          </EmptyView>
        </FirstSyncGate>
      </Screen>
    );
  }
  return (
    <RunForm
      screenProps={screenProps}
      editedRun={editedRun}
      storeName={storeName}
      // Returns to the edited run's screen, or replaces this screen if there is none.
      onSaved={(savedRunId) => navigation.popTo("Run", { runId: savedRunId })}
    />
  );
}
