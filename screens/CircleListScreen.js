import Screen from "../components/common/Screen";
import useTranslation from "../hooks/useTranslation";

export default function CircleListScreen() {
  const { t } = useTranslation();
  return <Screen section="circles" title={t("common.tabs.circles")} />;
}
