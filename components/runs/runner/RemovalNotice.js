import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../../../contexts/ServicesContext";
import useAnnouncement from "../../../hooks/useAnnouncement";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import { removalNoticeDismissed, selectRemovalNotices } from "../../../state/runs/removalNotices";
import Banner from "../../common/Banner";

/** Notifies the runner of each checked item that its requester removed, one at a time. */
export default function RemovalNotice({ runId }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { t } = useTranslation();
  const notice = useSelector((state) => selectRemovalNotices(state, runId)[0]);
  const { firstName } = useUserName(notice?.requesterId);
  const message = notice && t("shopping.removalNotice", { name: firstName, text: notice.text });

  useAnnouncement(message);

  useEffect(() => {
    if (notice) {
      system.playTapHaptic();
    }
  }, [notice, system]);

  if (!notice) {
    return null;
  }
  return (
    <Banner
      icon="arrow-undo-outline"
      message={message}
      actionLabel={t("common.ok")}
      onAction={() => dispatch(removalNoticeDismissed(notice.id))}
    />
  );
}
