import { useNavigation } from "@react-navigation/native";

import EmptyView from "./EmptyView";
import PillButton from "./PillButton";
import useTranslation from "../../hooks/useTranslation";

const CONTENT_BY_ENTITY_NAME = {
  circle: {
    emoji: ":waving-hand:",
    satellites: [":receipt:", ":house-with-garden:", ":shopping-bags:"],
    titleKey: "circles.unavailable.title",
    messageKey: "circles.unavailable.message",
    actionKey: "circles.unavailable.action",
    tabName: "Circles",
  },
  run: {
    emoji: ":shopping-cart:",
    satellites: [":hourglass-not-done:", ":shopping-bags:", ":memo:"],
    titleKey: "shopping.unavailable.title",
    messageKey: "shopping.unavailable.message",
    actionKey: "shopping.backHome",
    tabName: "Home",
  },
  receipt: {
    emoji: ":receipt:",
    satellites: [":magnifying-glass-tilted-left:", ":leaf-fluttering-in-wind:", ":cloud:"],
    titleKey: "receipts.unavailable.title",
    messageKey: "receipts.unavailable.message",
    actionKey: "receipts.showAll",
    tabName: "Receipts",
  },
};

/** Reports that a circle, run or receipt was deleted or is no longer visible to the user. */
export default function UnavailableView({ entityName }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { emoji, satellites, titleKey, messageKey, actionKey, tabName } =
    CONTENT_BY_ENTITY_NAME[entityName];

  return (
    <EmptyView emoji={emoji} satellites={satellites} title={t(titleKey)} message={t(messageKey)}>
      <PillButton
        label={t(actionKey)}
        onPress={() => navigation.popTo("MainTabs", { screen: tabName })}
      />
    </EmptyView>
  );
}
