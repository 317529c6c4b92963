import { deleteBlock } from "../../api/moderation";
import useTranslation from "../../hooks/useTranslation";
import ApiConfirmSheet from "../common/ApiConfirmSheet";

export default function UnblockSheet({ userId, name, ...sheetProps }) {
  const { t } = useTranslation();

  return (
    <ApiConfirmSheet
      {...sheetProps}
      emoji=":unlocked:"
      title={t("moderation.unblock.title", { name })}
      message={t("moderation.unblock.message")}
      confirmLabel={t("moderation.unblock.confirm")}
      request={deleteBlock(userId)}
    />
  );
}
