import { useNavigation } from "@react-navigation/native";

import useTranslation from "../../hooks/useTranslation";
import EmptyView from "../common/EmptyView";
import FirstSyncGate from "../common/FirstSyncGate";
import PillButton from "../common/PillButton";
import Screen from "../common/Screen";

/** Replaces a screen whose circle was deleted or left, or from which the user was removed. */
export default function CircleUnavailable() {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <Screen section="circles" title={t("common.tabs.circles")}>
      <FirstSyncGate>
        <EmptyView
          emoji=":waving-hand:"
          satellites={[":receipt:", ":house-with-garden:", ":shopping-bags:"]}
          title={t("circles.unavailable.title")}
          message={t("circles.unavailable.message")}
        >
          <PillButton
            label={t("circles.unavailable.action")}
            onPress={() => navigation.popTo("MainTabs", { screen: "Circles" })}
          />
        </EmptyView>
      </FirstSyncGate>
    </Screen>
  );
}
