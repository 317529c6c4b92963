import useTranslation from "../../../hooks/useTranslation";
import EmptyView from "../../common/EmptyView";

const SATELLITES = [":avocado:", ":glass-of-milk:", ":bread:"];

/** Until the first list arrives, confirms that the run has reached the circle. */
export default function EmptyChecklist({ run }) {
  const { t } = useTranslation();
  const isAnnounced = run.status === "live" && run.acceptsRequests && !run.pendingSync;

  return (
    <EmptyView
      emoji={isAnnounced ? ":megaphone:" : ":memo:"}
      satellites={SATELLITES}
      illustrationSize={150}
      hasRipple={isAnnounced}
      title={t(isAnnounced ? "shopping.checklist.liveTitle" : "shopping.checklist.emptyTitle")}
      message={t(`shopping.checklist.${run.acceptsRequests ? "emptyOpen" : "emptyClosed"}`)}
    />
  );
}
