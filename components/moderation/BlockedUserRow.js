import useIsCompactLayout from "../../hooks/useIsCompactLayout";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import UserRow from "../circles/UserRow";
import IconButton from "../common/IconButton";
import PillButton from "../common/PillButton";

export default function BlockedUserRow({ userId, onUnblock }) {
  const { t } = useTranslation();
  const { firstName: name } = useUserName(userId);
  const isCompact = useIsCompactLayout();
  const label = t("moderation.unblock.action", { name });
  const handlePress = () => onUnblock({ userId, name });

  const unblockButton = isCompact ? (
    <IconButton icon="lock-open-outline" color="accent" label={label} onPress={handlePress} />
  ) : (
    <PillButton
      isCompact
      variant="plain"
      label={t("moderation.unblock.confirm")}
      aria-label={label}
      onPress={handlePress}
    />
  );
  return <UserRow userId={userId} action={unblockButton} />;
}
