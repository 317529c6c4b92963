import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectUserId } from "../../state/session";
import { selectUserById } from "../../state/users";
import Badge from "../common/Badge";

/** Says whose run an entry or pin is on. The runner can be a stranger to this viewer. */
export default function ClaimBadge({ runnerId }) {
  const { t } = useTranslation();
  const { firstName } = useUserName(runnerId);
  const isOwnRun = useSelector(selectUserId) === runnerId;
  const isRunnerKnown = useSelector((state) => Boolean(selectUserById(state, runnerId)));
  const otherLabelKey = isRunnerKnown ? "list.claim.friend" : "list.claim.unknown";

  return (
    <Badge
      tone="green"
      label={t(isOwnRun ? "list.claim.own" : otherLabelKey, { name: firstName })}
    />
  );
}
