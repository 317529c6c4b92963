import { useNavigation } from "@react-navigation/native";

import useTranslation from "../../hooks/useTranslation";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

/** Links to the whole run's prices and to the runner's own items. */
export default function RunAmountsCard({ runId, ownRequestId }) {
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <Card hasRows>
      <ListRow
        leading={<Tile emoji=":receipt:" tone="blue" />}
        title={t("settlements.prices.edit")}
        subtitle={t("settlements.prices.subtitle")}
        onPress={() => navigation.navigate("PriceEntry", { runId })}
      />
      {ownRequestId && (
        <ListRow
          leading={<Tile emoji=":shopping-bags:" tone="green" />}
          title={t("receipts.ownItems")}
          onPress={() => navigation.navigate("Receipt", { requestId: ownRequestId })}
        />
      )}
    </Card>
  );
}
