import { memo } from "react";
import { useSelector } from "react-redux";

import UserRow from "./UserRow";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectIsBlocked } from "../../state/circles/selectors";
import { selectUserId } from "../../state/session";
import { selectUserById } from "../../state/users";
import IconButton from "../common/IconButton";

/** `onRemove({userId, displayName})` is offered only when the signed-in user is `ownerId`. */
function MemberRow({ userId, ownerId, onRemove }) {
  const { t } = useTranslation();
  const { displayName } = useUserName(userId);
  const viewerId = useSelector(selectUserId);
  const isBlocked = useSelector((state) => selectIsBlocked(state, userId));
  const address = useSelector((state) => selectUserById(state, userId)?.address);
  const subtitle = [
    userId === ownerId && t("circles.members.owner"),
    isBlocked && t("moderation.blocked.label"),
    userId === viewerId ? t("common.you") : address,
  ]
    .filter(Boolean)
    .join(" · ");

  if (userId === viewerId) {
    return <UserRow userId={userId} subtitle={subtitle} onPress={undefined} />;
  }

  const removeButton = viewerId === ownerId && (
    <IconButton
      icon="person-remove-outline"
      size={20}
      label={t("circles.remove.action", { name: displayName })}
      onPress={() => onRemove({ userId, displayName })}
    />
  );
  return <UserRow userId={userId} subtitle={subtitle} action={removeButton} />;
}

export default memo(MemberRow);
