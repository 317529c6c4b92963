import RunnerActions from "./RunnerActions";
import RunnerToolbar from "./RunnerToolbar";
import SettlementHeader from "./SettlementHeader";
import SettlementHistory from "./SettlementHistory";
import SettlementSummary from "./SettlementSummary";
import useReceipt from "../../hooks/useReceipt";
import Card from "../common/Card";
import DoubleTapGuard from "../common/DoubleTapGuard";

export default function SettlementCard({ request, onPressHeader }) {
  const receipt = useReceipt(request);

  // The request's event can arrive just before its settlement's.
  if (!receipt.settlement) {
    return null;
  }
  const { state, payeeId } = receipt.settlement;

  return (
    <DoubleTapGuard layoutKey={`${request.status}:${state}:${payeeId}`}>
      <Card>
        <SettlementHeader receipt={receipt} onPress={onPressHeader} />
        <SettlementSummary receipt={receipt} />
        <SettlementHistory receipt={receipt} />
        {receipt.isRunner && <RunnerActions receipt={receipt} />}
        {receipt.isRunner && <RunnerToolbar receipt={receipt} />}
      </Card>
    </DoubleTapGuard>
  );
}
