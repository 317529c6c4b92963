import Screen from "../components/common/Screen";
import useTranslation from "../hooks/useTranslation";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  return <Screen section="home" title={t("common.tabs.home")} />;
}
