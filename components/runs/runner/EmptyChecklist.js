import { useSelector } from "react-redux";

import useAnnouncement from "../../../hooks/useAnnouncement";
import useCurrentTime from "../../../hooks/useCurrentTime";
import useTranslation from "../../../hooks/useTranslation";
import { selectIsOffline } from "../../../state/sync/connection";
import { isRunStale } from "../../../utils/runs";
import EmptyView from "../../common/EmptyView";

const ILLUSTRATION_PROPS = {
  satellites: [":avocado:", ":glass-of-milk:", ":bread:"],
  illustrationSize: 150,
};

/** Until the first list arrives, says whether the run has reached the circle. */
export default function EmptyChecklist({ run }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const isStale = isRunStale(run, useCurrentTime());
  const acceptsRequests = run.acceptsRequests && !isStale;
  const isOpen = run.status === "live" && acceptsRequests;
  const isAnnounced = isOpen && !run.pendingSync;

  useAnnouncement(isAnnounced && t("shopping.checklist.liveTitle"));

  if (isOpen && run.pendingSync && isOffline) {
    return (
      <EmptyView
        {...ILLUSTRATION_PROPS}
        emoji=":hourglass-not-done:"
        title={t("shopping.checklist.unsentTitle")}
        message={t("shopping.checklist.unsent")}
      />
    );
  }
  return (
    <EmptyView
      {...ILLUSTRATION_PROPS}
      emoji={isAnnounced ? ":megaphone:" : ":memo:"}
      hasRipple={isAnnounced}
      title={t(isAnnounced ? "shopping.checklist.liveTitle" : "shopping.checklist.emptyTitle")}
      message={t(`shopping.checklist.${acceptsRequests ? "emptyOpen" : "emptyClosed"}`)}
    />
  );
}
