import { memo } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import PriceField from "./PriceField";
import { SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useReceipt from "../../hooks/useReceipt";
import useTranslation from "../../hooks/useTranslation";
import { updateSettlement } from "../../state/settlements/mutations";
import { selectReceiptEntity } from "../../state/settlements/selectors";
import { formatCents } from "../../utils/money";
import CardSegment from "../common/CardSegment";
import ListRow from "../common/ListRow";
import UserAvatar from "../common/UserAvatar";

function getHintKey(settlement) {
  if (!settlement) {
    return "ownItems";
  }
  if (settlement.totalOverrideCents !== null) {
    return "overridden";
  }
  return settlement.totalCents > 0 ? "itemized" : "empty";
}

/** Heads one person's items, and takes a total that replaces their prices. */
function PriceEntryRequestRow({ requestId, isFirst }) {
  const dispatch = useDispatch();
  const { tones } = useTheme();
  const { t } = useTranslation();
  const request = useSelector((state) => selectReceiptEntity(state, "requests", requestId));
  const { settlement, counterpartyId, counterpartyName: name } = useReceipt(request);

  return (
    <CardSegment
      isFirst
      style={[{ backgroundColor: tones.accent.tint }, !isFirst && styles.spaced]}
    >
      <ListRow
        hasWideTrailing
        leading={<UserAvatar userId={counterpartyId} />}
        title={settlement ? name : t("receipts.ownItems")}
        subtitle={t(`settlements.prices.hints.${getHintKey(settlement)}`, {
          amount: settlement && formatCents(settlement.totalCents),
        })}
        trailing={
          settlement && (
            <PriceField
              label={t("settlements.prices.totalLabel", { name })}
              placeholder={t("settlements.lines.total")}
              valueCents={settlement.totalOverrideCents}
              onChange={(cents) =>
                dispatch(updateSettlement({ requestId, totalOverrideCents: cents }))
              }
            />
          )
        }
      />
    </CardSegment>
  );
}

export default memo(PriceEntryRequestRow);

const styles = StyleSheet.create({
  spaced: { marginTop: SPACING.md },
});
