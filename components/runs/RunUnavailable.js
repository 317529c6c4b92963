import { useNavigation } from "@react-navigation/native";

import useTranslation from "../../hooks/useTranslation";
import EmptyView from "../common/EmptyView";
import FirstSyncGate from "../common/FirstSyncGate";
import PillButton from "../common/PillButton";
import Screen from "../common/Screen";

export default function RunUnavailable() {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <Screen section="home" title={t("common.appName")} isRefreshable>
      <FirstSyncGate>
        <EmptyView
          emoji=":shopping-cart:"
          satellites={[":hourglass-not-done:", ":shopping-bags:", ":memo:"]}
          title={t("shopping.unavailable.title")}
          message={t("shopping.unavailable.message")}
        >
          <PillButton
            label={t("shopping.backHome")}
            onPress={() => navigation.popTo("MainTabs", { screen: "Home" })}
          />
        </EmptyView>
      </FirstSyncGate>
    </Screen>
  );
}
