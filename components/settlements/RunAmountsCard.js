import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch } from "react-redux";

import AmountSheet from "./AmountSheet";
import useTranslation from "../../hooks/useTranslation";
import { setRunTax } from "../../state/settlements/mutations";
import { formatCents } from "../../utils/money";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

/** What applies to the whole run: its tax, its prices and the runner's own items. */
export default function RunAmountsCard({ run: { id: runId, taxCents }, ownRequestId }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [isTaxSheetVisible, setIsTaxSheetVisible] = useState(false);

  return (
    <>
      <Card hasRows>
        <ListRow
          leading={<Tile emoji=":abacus:" tone="amber" />}
          title={t(taxCents ? "settlements.tax.amount" : "settlements.tax.add", {
            amount: formatCents(taxCents),
          })}
          subtitle={t("settlements.tax.subtitle")}
          onPress={() => setIsTaxSheetVisible(true)}
        />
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
      <AmountSheet
        isVisible={isTaxSheetVisible}
        emoji=":abacus:"
        title={t("settlements.lines.tax")}
        message={t("settlements.tax.message")}
        label={t("settlements.tax.label")}
        valueCents={taxCents}
        onSave={(cents) => dispatch(setRunTax({ runId, taxCents: cents }))}
        onClose={() => setIsTaxSheetVisible(false)}
      />
    </>
  );
}
