import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import JoinActions from "./JoinActions";
import { ThemeProvider } from "../../contexts/ThemeContext";
import useJoinedSnackbar from "../../hooks/useJoinedSnackbar";
import useTranslation from "../../hooks/useTranslation";
import {
  inviteLinkDismissed,
  inviteLinkOpened,
  selectInvitePreview,
  selectInviteToken,
} from "../../state/circles/inviteLink";
import PillButton from "../common/PillButton";
import Sheet from "../common/Sheet";
import SkeletonRows from "../common/SkeletonRows";

const INVALID_INVITE_CODES = ["inviteExpired", "notFound"];

/** Answers the invite link that the user opened, over whichever screen is showing. */
export default function JoinPrompt() {
  const dispatch = useDispatch();
  const { t, translateError } = useTranslation();
  const showJoinedSnackbar = useJoinedSnackbar();
  const token = useSelector(selectInviteToken);
  const { preview, errorCode } = useSelector(selectInvitePreview);
  const isMember = Boolean(preview?.circleId);

  useEffect(() => {
    if (token && isMember) {
      dispatch(inviteLinkDismissed());
      showJoinedSnackbar(preview.circleId, preview.circleName);
    }
  }, [dispatch, isMember, preview, showJoinedSnackbar, token]);

  function handleClose() {
    dispatch(inviteLinkDismissed());
  }

  function getSheetContent() {
    if (preview) {
      return {
        title: t("invites.join.title", { circle: preview.circleName }),
        message: t("invites.join.message", { name: preview.inviterName }),
        children: <JoinActions token={token} preview={preview} onCancel={handleClose} />,
      };
    }
    if (INVALID_INVITE_CODES.includes(errorCode)) {
      return {
        emoji: ":hourglass-done:",
        title: t("invites.expired.title"),
        message: t("invites.expired.message"),
        children: <PillButton label={t("common.ok")} onPress={handleClose} />,
      };
    }
    if (errorCode) {
      return {
        title: t("invites.join.failed"),
        message: translateError({ code: errorCode }),
        children: (
          <PillButton
            icon="refresh"
            label={t("common.retry")}
            onPress={() => dispatch(inviteLinkOpened(token))}
          />
        ),
      };
    }
    return { title: t("invites.join.loading"), children: <SkeletonRows rowCount={2} /> };
  }

  return (
    <ThemeProvider section="circles">
      <Sheet
        emoji=":love-letter:"
        {...getSheetContent()}
        isVisible={Boolean(token) && !isMember}
        onClose={handleClose}
      />
    </ThemeProvider>
  );
}
