import { useSelector } from "react-redux";

import {
  MAX_ETA_MINUTES,
  MAX_SCHEDULE_DAYS,
  MAX_SCHEDULED_RUNS,
  MIN_ETA_MINUTES,
} from "../../config/limits";
import useTranslation from "../../hooks/useTranslation";
import { selectCircleById } from "../../state/circles/selectors";
import { selectUnfinishedRuns } from "../../state/runs/selectors";
import { selectUserId } from "../../state/session";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";

// A longer circle name would wrap the button over several lines.
const MAX_LABEL_NAME_LENGTH = 20;
const LIMITS = { min: MIN_ETA_MINUTES, max: MAX_ETA_MINUTES, days: MAX_SCHEDULE_DAYS };

const selectOwnScheduledRunCount = (state) =>
  selectUnfinishedRuns(state).filter(
    (run) => run.runnerId === selectUserId(state) && run.status === "scheduled",
  ).length;

export default function RunFormFooter({ draft, isEditing, errorCode, onSubmit }) {
  const { t } = useTranslation();
  const firstCircle = useSelector((state) => selectCircleById(state, draft.circleIds[0]));
  const scheduledRunCount = useSelector(selectOwnScheduledRunCount);
  const exceedsLimit = draft.isScheduled && !isEditing && scheduledRunCount >= MAX_SCHEDULED_RUNS;
  const errorMessage = exceedsLimit
    ? t("runs.errors.tooManyScheduledRuns", { limit: MAX_SCHEDULED_RUNS })
    : errorCode && t(`goLive.validation.${errorCode}`, LIMITS);

  function getButtonProps() {
    if (isEditing) {
      return { label: t("goLive.saveChanges") };
    }
    if (draft.isScheduled) {
      return { icon: "calendar", label: t("goLive.schedule.submit") };
    }
    if (draft.circleIds.length === 1 && firstCircle.name.length > MAX_LABEL_NAME_LENGTH) {
      return { icon: "megaphone", label: t("goLive.notifyCircles.zero") };
    }
    const label = t("goLive.notifyCircles", {
      count: draft.circleIds.length,
      name: firstCircle?.name,
    });
    return { icon: "megaphone", label };
  }

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <PillButton {...getButtonProps()} disabled={exceedsLimit} onPress={onSubmit} />
    </>
  );
}
