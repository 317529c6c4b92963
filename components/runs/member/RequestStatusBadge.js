import useAnnouncement from "../../../hooks/useAnnouncement";
import useTranslation from "../../../hooks/useTranslation";
import { isRequestSeen } from "../../../utils/runs";
import Badge from "../../common/Badge";

const BADGE_PROPS = {
  unsent: { tone: "neutral", icon: "time-outline" },
  unseen: { tone: "amber", icon: "eye-off-outline" },
  seen: { tone: "green", icon: "checkmark-done" },
  inTransit: { tone: "blue", icon: "car-outline" },
  delivered: { tone: "green", icon: "home-outline" },
};

function getProgress(request) {
  if (request.completedAt) {
    return request.status === "delivered" ? "delivered" : "inTransit";
  }
  if (request.pendingSync) {
    return "unsent";
  }
  return isRequestSeen(request) ? "seen" : "unseen";
}

export default function RequestStatusBadge({ request }) {
  const { t } = useTranslation();
  const progress = getProgress(request);
  const label = request.status === "cancelled" ? null : t(`shopping.member.progress.${progress}`);

  useAnnouncement(label);

  return label && <Badge {...BADGE_PROPS[progress]} label={label} />;
}
