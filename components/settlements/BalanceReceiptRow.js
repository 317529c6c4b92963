import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import AmountLabel from "./AmountLabel";
import useTranslation from "../../hooks/useTranslation";
import { selectUserId } from "../../state/session";
import { selectReceiptEntity } from "../../state/settlements/selectors";
import { formatCalendarDay } from "../../utils/dates";
import ListRow from "../common/ListRow";
import StoreIcon from "../stores/StoreIcon";

export default function BalanceReceiptRow({ settlement }) {
  const navigation = useNavigation();
  const { language } = useTranslation();
  const userId = useSelector(selectUserId);
  const run = useSelector((state) => selectReceiptEntity(state, "runs", settlement.runId));

  // A reopened settlement's event arrives before the sync that brings its run.
  if (!run?.doneAt) {
    return null;
  }
  return (
    <ListRow
      hasWideTrailing
      leading={<StoreIcon chainName={run.chainName} />}
      title={run.chainName}
      subtitle={formatCalendarDay(run.doneAt, language)}
      trailing={
        <AmountLabel
          amountCents={Math.abs(settlement.balanceCents)}
          status={settlement.payeeId === userId ? "credit" : "debt"}
        />
      }
      onPress={() => navigation.navigate("Receipt", { requestId: settlement.id })}
    />
  );
}
