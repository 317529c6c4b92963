import Screen from "../components/common/Screen";
import useTranslation from "../hooks/useTranslation";

export default function ReceiptListScreen() {
  const { t } = useTranslation();
  return <Screen section="receipts" title={t("common.tabs.receipts")} />;
}
