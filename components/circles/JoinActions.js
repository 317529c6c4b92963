import { useDispatch } from "react-redux";

import { postInviteAcceptance } from "../../api/invites";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { sendRequestAndSync } from "../../state/apiRequests";
import { inviteLinkResolved } from "../../state/circles/inviteLink";
import Banner from "../common/Banner";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";

/** The body of the join prompt. `token` is null while the prompt is closing. */
export default function JoinActions({ token, preview, onCancel }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    const circle = await dispatch(sendRequestAndSync(postInviteAcceptance(token)));
    dispatch(inviteLinkResolved({ preview: { ...preview, circleId: circle.id } }));
  });

  return (
    <>
      <Banner tone="accent" icon="lock-closed-outline" message={t("invites.join.privacy")} />
      <ErrorBanner message={errorMessage} />
      <PillButton
        label={t("invites.join.confirm")}
        isLoading={isRunning}
        disabled={!token}
        onPress={runAction}
      />
      <PillButton label={t("common.notNow")} variant="plain" onPress={onCancel} />
    </>
  );
}
