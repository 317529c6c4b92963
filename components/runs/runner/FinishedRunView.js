import { useNavigation } from "@react-navigation/native";

import useTranslation from "../../../hooks/useTranslation";
import EmptyView from "../../common/EmptyView";
import PillButton from "../../common/PillButton";
import RunFrame from "../RunFrame";

/** The runner's view of a run that is done or cancelled. */
export default function FinishedRunView({ run }) {
  const navigation = useNavigation();
  const { t } = useTranslation();

  const action =
    run.status === "done" ? (
      <PillButton
        icon="receipt-outline"
        label={t("shopping.finished.settle")}
        onPress={() => navigation.navigate("Settle", { runId: run.id })}
      />
    ) : (
      <PillButton
        label={t("shopping.backHome")}
        onPress={() => navigation.popTo("MainTabs", { screen: "Home" })}
      />
    );

  return (
    <RunFrame run={run} isScrollable>
      <EmptyView
        emoji={run.status === "done" ? ":shopping-bags:" : ":shopping-cart:"}
        satellites={[":receipt:", ":house-with-garden:", ":memo:"]}
        title={t(`shopping.headline.runner.${run.status}`, { store: run.chainName })}
        message={t(`shopping.finished.${run.status}`)}
      >
        {action}
      </EmptyView>
    </RunFrame>
  );
}
