import { useDispatch } from "react-redux";

import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { ensureCircleInvites, shareInvite } from "../../state/circles/invites";
import { findSharedInvite } from "../../utils/inviteLinks";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";

/** Fetches a circle's shared link and opens the system's share sheet with it. */
export default function ShareLinkButton({ circleId }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    const invites = await dispatch(ensureCircleInvites(circleId));
    await dispatch(shareInvite(findSharedInvite(invites)));
  });

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <PillButton
        icon="share-outline"
        label={t("invites.contacts.shareLink")}
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );
}
