import { useNavigation } from "@react-navigation/native";

import useTranslation from "../../hooks/useTranslation";
import EmptyView from "../common/EmptyView";
import PillButton from "../common/PillButton";

export default function ReceiptUnavailable() {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <EmptyView
      emoji=":receipt:"
      satellites={[":magnifying-glass-tilted-left:", ":leaf-fluttering-in-wind:", ":cloud:"]}
      title={t("receipts.unavailable.title")}
      message={t("receipts.unavailable.message")}
    >
      <PillButton
        label={t("receipts.showAll")}
        onPress={() => navigation.navigate("MainTabs", { screen: "Receipts" }, { pop: true })}
      />
    </EmptyView>
  );
}
