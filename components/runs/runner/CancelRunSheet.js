import useTranslation from "../../../hooks/useTranslation";
import ConfirmSheet from "../../common/ConfirmSheet";

export default function CancelRunSheet(sheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t("shopping.cancel.title")}
      message={t("shopping.cancel.message")}
      confirmLabel={t("shopping.cancel.confirm")}
      cancelLabel={t("shopping.cancel.keep")}
    />
  );
}
