import RunnerActions from "./RunnerActions";
import RunnerToolbar from "./RunnerToolbar";
import SettlementHeader from "./SettlementHeader";
import SettlementHistory from "./SettlementHistory";
import SettlementSummary from "./SettlementSummary";
import useHasBecomeTrue from "../../hooks/useHasBecomeTrue";
import useReceipt from "../../hooks/useReceipt";
import Card from "../common/Card";
import DoubleTapGuard from "../common/DoubleTapGuard";
import Highlight from "../common/Highlight";

export default function SettlementCard({ request, onPressHeader }) {
  const receipt = useReceipt(request);
  const { state, payeeId } = receipt.settlement ?? {};
  const isNewlySettled = useHasBecomeTrue(state === "waived" || (state === "paid" && !payeeId));

  // The request's event can arrive just before its settlement's.
  if (!receipt.settlement) {
    return null;
  }

  return (
    <DoubleTapGuard layoutKey={`${request.status}:${state}:${payeeId}`}>
      <Card>
        {isNewlySettled && <Highlight tone={state === "waived" ? "purple" : "green"} />}
        <SettlementHeader receipt={receipt} onPress={onPressHeader} />
        <SettlementSummary receipt={receipt} />
        <SettlementHistory receipt={receipt} />
        {receipt.isRunner && <RunnerActions receipt={receipt} />}
        {receipt.isRunner && <RunnerToolbar receipt={receipt} />}
      </Card>
    </DoubleTapGuard>
  );
}
