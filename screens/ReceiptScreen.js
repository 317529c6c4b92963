import { useSelector } from "react-redux";

import Screen from "../components/common/Screen";
import ReceiptDetail from "../components/settlements/ReceiptDetail";
import ReceiptLoader from "../components/settlements/ReceiptLoader";
import SurpriseReceipt from "../components/surprises/SurpriseReceipt";
import useTranslation from "../hooks/useTranslation";
import { selectReceiptEntity } from "../state/settlements/selectors";

export default function ReceiptScreen({ route }) {
  const { requestId } = route.params;
  const { t } = useTranslation();
  const request = useSelector((state) => selectReceiptEntity(state, "requests", requestId));
  const run = useSelector((state) => selectReceiptEntity(state, "runs", request?.runId));

  if (request?.completedAt && request.surprise) {
    return <SurpriseReceipt request={request} />;
  }
  if (request?.completedAt && run) {
    return <ReceiptDetail request={request} />;
  }
  return (
    <Screen section="receipts" title={t("receipts.title")}>
      <ReceiptLoader requestId={requestId} />
    </Screen>
  );
}
