import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { selectInviteToken } from "../../state/circles/inviteLink";
import Banner from "../common/Banner";

/** Notifies a signed-out user that the invite link they opened is kept until they sign in. */
export default function InviteWaitingNotice() {
  const { t } = useTranslation();
  const token = useSelector(selectInviteToken);
  return token ? <Banner emoji=":love-letter:" message={t("invites.waiting")} /> : null;
}
