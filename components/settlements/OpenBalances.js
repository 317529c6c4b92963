import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import BalanceRow from "./BalanceRow";
import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import {
  selectBalances,
  selectReceiptEntity,
  selectUnsettledRuns,
} from "../../state/settlements/selectors";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import SectionHeading from "../common/SectionHeading";
import Tile from "../common/Tile";

function UnsettledRunRow({ runId, undeliveredCount, missingPriceCount }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const chainName = useSelector((state) => selectReceiptEntity(state, "runs", runId)?.chainName);
  const title =
    undeliveredCount > 0
      ? t("settlements.delivery.remaining", { count: undeliveredCount })
      : t("settlements.outcome.missingPrices", { count: missingPriceCount });

  return (
    <ListRow
      leading={<Tile emoji={undeliveredCount > 0 ? ":shopping-bags:" : ":receipt:"} tone="amber" />}
      title={title}
      subtitle={chainName}
      onPress={() => navigation.navigate("Settle", { runId })}
    />
  );
}

/** What is left from finished runs: the user's drop-offs and prices, and a balance per person. */
export default function OpenBalances() {
  const { t } = useTranslation();
  const unsettledRuns = useSelector(selectUnsettledRuns);
  const balances = useSelector(selectBalances);

  if (unsettledRuns.length + balances.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading title={t("receipts.outstanding")} />
      <Card hasRows>
        {unsettledRuns.map((run) => (
          <UnsettledRunRow key={run.runId} {...run} />
        ))}
        {balances.map((balance) => (
          <BalanceRow key={balance.userId} balance={balance} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
