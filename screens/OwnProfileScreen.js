import Screen from "../components/common/Screen";
import useTranslation from "../hooks/useTranslation";

export default function OwnProfileScreen() {
  const { t } = useTranslation();
  return <Screen section="profile" title={t("common.tabs.profile")} />;
}
