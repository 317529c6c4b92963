import PaymentActions from "./PaymentActions";
import ReceiptItemRow from "./ReceiptItemRow";
import ReceiptOverview from "./ReceiptOverview";
import { useServices } from "../../contexts/ServicesContext";
import useReceipt from "../../hooks/useReceipt";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { formatReceiptText } from "../../utils/receiptText";
import { isRunnerRequest } from "../../utils/runs";
import { isPayable } from "../../utils/settlements";
import IconButton from "../common/IconButton";
import Screen from "../common/Screen";
import ScreenList from "../common/ScreenList";

export default function ReceiptDetail({ request }) {
  const { system } = useServices();
  const { t, language } = useTranslation();
  const receipt = useReceipt(request);
  const { firstName: runnerName } = useUserName(request.runnerId);
  const { firstName: requesterName } = useUserName(request.requesterId);
  const { run, items, settlement, isRunner, counterpartyId, dayLabel } = receipt;
  const isRequester = !isRunner || isRunnerRequest(request);
  // A runner who is owed money has these actions on the settlement's card.
  const hasPaymentActions =
    Boolean(settlement) &&
    isPayable(settlement) &&
    (!isRunner || settlement.payeeId === counterpartyId);

  function handleShare() {
    system.shareText(formatReceiptText(receipt, { runnerName, requesterName }, { t, language }));
  }

  return (
    <Screen
      section="receipts"
      title={t(isRequester ? "receipts.ownTitle" : "receipts.title")}
      subtitle={`${run.chainName} · ${dayLabel}`}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="share-outline"
          color="onSolid"
          label={t("receipts.sharing.label")}
          onPress={handleShare}
        />
      }
      footer={hasPaymentActions && <PaymentActions settlements={[settlement]} />}
    >
      <ScreenList
        data={items}
        ListHeaderComponent={<ReceiptOverview receipt={receipt} isRequester={isRequester} />}
        renderItem={({ item, index }) => (
          <ReceiptItemRow
            item={item}
            canAddAgain={isRequester}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        )}
      />
    </Screen>
  );
}
