import Screen from "../components/common/Screen";
import useTranslation from "../hooks/useTranslation";

export default function MyListScreen() {
  const { t } = useTranslation();
  return <Screen section="list" title={t("common.tabs.list")} />;
}
