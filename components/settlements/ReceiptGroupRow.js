import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { shallowEqual, useSelector } from "react-redux";

import AmountLabel from "./AmountLabel";
import useReceipt from "../../hooks/useReceipt";
import useTranslation from "../../hooks/useTranslation";
import { selectUserId } from "../../state/session";
import { selectReceiptEntity } from "../../state/settlements/selectors";
import { sumCents } from "../../utils/money";
import { isRunnerRequest } from "../../utils/runs";
import { getCheckedPrices, summarizeSettlements } from "../../utils/settlements";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";
import StoreIcon from "../stores/StoreIcon";

function describeParties({ isRunner, counterpartyName: name }, recipientCount, t) {
  if (!isRunner) {
    return t("receipts.from", { name });
  }
  if (recipientCount === 0) {
    return t("receipts.forSelf");
  }
  return t("receipts.forRecipients", { name, count: recipientCount });
}

/** One of the user's own runs with all its `requests`, or a single receipt or surprise. */
function ReceiptGroupRow({ requests }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const recipientRequests = requests.filter((request) => !isRunnerRequest(request));
  const receipt = useReceipt(recipientRequests[0] ?? requests[0]);
  const { request, run, items, isRunner, dayLabel } = receipt;
  const settlements = useSelector(
    (state) => requests.flatMap(({ id }) => selectReceiptEntity(state, "settlements", id) ?? []),
    shallowEqual,
  );

  function handlePress() {
    if (isRunner && settlements.length > 0) {
      navigation.navigate("Settle", { runId: request.runId });
    } else {
      navigation.navigate("Receipt", { requestId: request.id });
    }
  }

  const rowProps = {
    hasWideTrailing: true,
    subtitle: `${describeParties(receipt, recipientRequests.length, t)} · ${dayLabel}`,
    onPress: handlePress,
  };
  if (request.surprise) {
    const leading = <Tile emoji=":wrapped-gift:" tone="berry" />;
    return <ListRow {...rowProps} leading={leading} title={t("surprises.name")} />;
  }
  const summary =
    settlements.length > 0
      ? summarizeSettlements(settlements, userId)
      : { amountCents: sumCents(getCheckedPrices(items)) };
  return (
    run && (
      <ListRow
        {...rowProps}
        leading={<StoreIcon chainName={run.chainName} />}
        title={run.chainName}
        trailing={<AmountLabel {...summary} />}
      />
    )
  );
}

export default memo(ReceiptGroupRow);
