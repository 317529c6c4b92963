import { memo } from "react";

import useIsLargeText from "../../hooks/useIsLargeText";
import useTranslation from "../../hooks/useTranslation";
import { describeReceiptItem } from "../../utils/receiptText";
import CardSegment from "../common/CardSegment";
import ListRow from "../common/ListRow";
import ThemedText from "../common/ThemedText";
import ItemIcon from "../items/ItemIcon";
import AddAgainButton from "../shoppingList/AddAgainButton";

function ReceiptItemRow({ item, canAddAgain, isFirst, isLast }) {
  const { t } = useTranslation();
  const { title, subtitle, amountText } = describeReceiptItem(item, t);
  const isLargeText = useIsLargeText();

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        hasWideTrailing
        leading={<ItemIcon text={title} />}
        title={title}
        titleColor={item.checked ? "text" : "secondaryText"}
        subtitle={[isLargeText && amountText, subtitle].filter(Boolean).join(" · ")}
        trailing={
          <>
            {amountText && !isLargeText && (
              <ThemedText variant="labelBold">{amountText}</ThemedText>
            )}
            {canAddAgain && <AddAgainButton isIconOnly texts={[item.text]} />}
          </>
        }
      />
    </CardSegment>
  );
}

export default memo(ReceiptItemRow);
