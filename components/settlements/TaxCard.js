import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AmountSheet from "./AmountSheet";
import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import { setRunTax } from "../../state/settlements/mutations";
import { selectIsTaxAwaitingPrices } from "../../state/settlements/priceEntryRows";
import { formatCents } from "../../utils/money";
import Banner from "../common/Banner";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

export default function TaxCard({ run: { id: runId, taxCents } }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAwaitingPrices = useSelector((state) => selectIsTaxAwaitingPrices(state, runId));

  return (
    <>
      <View style={styles.stack}>
        <Card hasRows>
          <ListRow
            leading={<Tile emoji=":abacus:" tone="amber" />}
            title={t(taxCents ? "settlements.tax.amount" : "settlements.tax.add", {
              amount: formatCents(taxCents),
            })}
            subtitle={t(
              isAwaitingPrices ? "settlements.tax.notShared" : "settlements.tax.subtitle",
            )}
            onPress={() => setIsSheetVisible(true)}
          />
        </Card>
        {isAwaitingPrices && (
          <Banner
            icon="pricetags-outline"
            message={t("settlements.tax.pricesMissing")}
            actionLabel={t("settlements.prices.add")}
            onAction={() => navigation.navigate("PriceEntry", { runId, unpricedOnly: true })}
          />
        )}
      </View>
      <AmountSheet
        isVisible={isSheetVisible}
        emoji=":abacus:"
        title={t("settlements.lines.tax")}
        message={t("settlements.tax.message")}
        label={t("settlements.tax.label")}
        valueCents={taxCents}
        onSave={(cents) => dispatch(setRunTax({ runId, taxCents: cents }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});
