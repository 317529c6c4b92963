import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import SettlementCard from "./SettlementCard";
import TipSelector from "./TipSelector";
import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import { isAwaitingPrices } from "../../utils/settlements";
import Banner from "../common/Banner";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import PillButton from "../common/PillButton";
import SectionHeading from "../common/SectionHeading";
import PhotoThumbnail from "../media/PhotoThumbnail";
import AddAgainButton from "../shoppingList/AddAgainButton";

function RequesterDetails({ receipt }) {
  const { t } = useTranslation();
  const { settlement, counterpartyName: name } = receipt;

  return (
    <>
      {isAwaitingPrices(settlement) && (
        <Banner icon="hourglass-outline" message={t("receipts.awaitingPrices", { name })} />
      )}
      {settlement.state === "open" && <TipSelector receipt={receipt} />}
      {settlement.photoId && (
        <Card hasRows>
          <ListRow
            leading={
              <PhotoThumbnail photoId={settlement.photoId} label={t("receipts.photo")} size={56} />
            }
            title={t("receipts.photo")}
            subtitle={t("receipts.from", { name })}
          />
        </Card>
      )}
    </>
  );
}

/** Everything above a receipt's items, so that the amount is in view however long the list is. */
export default function ReceiptOverview({ receipt, isRequester }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { request, settlement, items } = receipt;

  const editPricesButton = settlement?.state !== "paid" && (
    <PillButton
      isCompact
      variant="secondary"
      label={t("settlements.prices.edit")}
      onPress={() =>
        navigation.navigate("PriceEntry", { runId: request.runId, requestId: request.id })
      }
    />
  );

  return (
    <View style={styles.overview}>
      <SettlementCard request={request} />
      {settlement && isRequester && <RequesterDetails receipt={receipt} />}
      <SectionHeading
        title={t("settlements.lines.items")}
        trailing={
          isRequester ? <AddAgainButton texts={items.map(({ text }) => text)} /> : editPricesButton
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, marginBottom: SPACING.sm },
});
