import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import PersonRow from "../circles/PersonRow";
import PillButton from "../common/PillButton";

export default function BlockedPersonRow({ userId, onUnblock }) {
  const { t } = useTranslation();
  const { firstName: name } = useUserName(userId);

  const unblockButton = (
    <PillButton
      isCompact
      variant="plain"
      label={t("moderation.unblock.confirm")}
      aria-label={t("moderation.unblock.action", { name })}
      onPress={() => onUnblock({ userId, name })}
    />
  );
  return <PersonRow userId={userId} action={unblockButton} />;
}
