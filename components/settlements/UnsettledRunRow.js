import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { selectReceiptEntity } from "../../state/settlements/selectors";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

/** One of the user's finished runs that still has drop-offs to make or prices to add. */
export default function UnsettledRunRow({ runId, undeliveredCount, missingPriceCount }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const chainName = useSelector((state) => selectReceiptEntity(state, "runs", runId)?.chainName);
  const title =
    undeliveredCount > 0
      ? t("settlements.delivery.remaining", { count: undeliveredCount })
      : t("settlements.outcome.missingPrices", { count: missingPriceCount });

  return (
    <ListRow
      hasWideTrailing
      leading={<Tile emoji={undeliveredCount > 0 ? ":shopping-bags:" : ":receipt:"} tone="amber" />}
      title={title}
      subtitle={chainName}
      onPress={() => navigation.navigate("Settle", { runId })}
    />
  );
}
