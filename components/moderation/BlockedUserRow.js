import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import UserRow from "../circles/UserRow";
import IconButton from "../common/IconButton";

export default function BlockedUserRow({ userId, onUnblock }) {
  const { t } = useTranslation();
  const { firstName: name } = useUserName(userId);

  const unblockButton = (
    <IconButton
      icon="lock-open-outline"
      color="accent"
      label={t("moderation.unblock.action", { name })}
      onPress={() => onUnblock({ userId, name })}
    />
  );
  return <UserRow userId={userId} action={unblockButton} />;
}
