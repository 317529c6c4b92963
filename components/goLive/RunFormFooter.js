import { useSelector } from "react-redux";

import { MAX_ETA_MINUTES, MAX_SCHEDULE_DAYS, MIN_ETA_MINUTES } from "../../config/limits";
import useTranslation from "../../hooks/useTranslation";
import { selectCircleById } from "../../state/circles/selectors";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";

const LIMITS = { min: MIN_ETA_MINUTES, max: MAX_ETA_MINUTES, days: MAX_SCHEDULE_DAYS };

export default function RunFormFooter({ draft, isEditing, errorCode, onSubmit }) {
  const { t } = useTranslation();
  const firstCircle = useSelector((state) => selectCircleById(state, draft.circleIds[0]));

  function getButtonProps() {
    if (isEditing) {
      return { label: t("goLive.saveChanges") };
    }
    if (draft.isScheduled) {
      return { icon: "calendar", label: t("goLive.schedule.submit") };
    }
    const label = t("goLive.notifyCircles", {
      count: draft.circleIds.length,
      name: firstCircle?.name,
    });
    return { icon: "megaphone", label };
  }

  return (
    <>
      <ErrorBanner message={errorCode && t(`goLive.validation.${errorCode}`, LIMITS)} />
      <PillButton {...getButtonProps()} onPress={onSubmit} />
    </>
  );
}
