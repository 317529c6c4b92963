import { deleteInvite } from "../../api/invites";
import useSheetTarget from "../../hooks/useSheetTarget";
import useTranslation from "../../hooks/useTranslation";
import { formatCalendarDay } from "../../utils/dates";
import ApiConfirmSheet from "../common/ApiConfirmSheet";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import SectionHeading from "../common/SectionHeading";
import Tile from "../common/Tile";

export default function ActiveInvites({ invites, onRevoked }) {
  const { t, language } = useTranslation();
  const { target, openSheet, sheetProps } = useSheetTarget();

  function renderInvite(invite) {
    const isShared = invite.maxUses === null;
    const title = isShared
      ? t("invites.active.link")
      : t("invites.active.contacts", { count: invite.maxUses });
    const day = formatCalendarDay(invite.expiresAt, language);
    return (
      <ListRow
        key={invite.id}
        leading={<Tile icon={isShared ? "link-outline" : "chatbubbles-outline"} />}
        title={title}
        subtitle={t("invites.active.summary", { count: invite.useCount, day })}
        trailing={
          <IconButton
            icon="close-circle-outline"
            color="danger"
            label={t("invites.revoke.label", { invite: title })}
            onPress={() => openSheet(invite)}
          />
        }
      />
    );
  }

  return (
    <>
      {invites.length > 0 && (
        <>
          <SectionHeading title={t("invites.active.title")} />
          <Card hasRows>{invites.map(renderInvite)}</Card>
        </>
      )}
      {target && (
        <ApiConfirmSheet
          {...sheetProps}
          isDestructive
          title={t("invites.revoke.title")}
          message={t("invites.revoke.message")}
          confirmLabel={t("invites.revoke.action")}
          request={deleteInvite(target.token)}
          onSuccess={() => onRevoked(target.id)}
        />
      )}
    </>
  );
}
