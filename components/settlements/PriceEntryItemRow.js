import { memo } from "react";
import { useDispatch, useSelector } from "react-redux";

import PriceField from "./PriceField";
import useTranslation from "../../hooks/useTranslation";
import { setItemPrice } from "../../state/settlements/mutations";
import { selectReceiptEntity } from "../../state/settlements/selectors";
import { getItemTitle } from "../../utils/itemTitle";
import CardSegment from "../common/CardSegment";
import ListRow from "../common/ListRow";
import ItemIcon from "../items/ItemIcon";

function PriceEntryItemRow({ itemId, isLast, autoFocus, registerInput, onNext }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const item = useSelector((state) => selectReceiptEntity(state, "items", itemId));
  const text = getItemTitle(item);

  return (
    <CardSegment isLast={isLast}>
      <ListRow
        hasWideTrailing
        leading={<ItemIcon text={text} />}
        title={text}
        trailing={
          <PriceField
            ref={(input) => registerInput(itemId, input)}
            label={t("items.priceLabel", { text })}
            valueCents={item.priceCents}
            autoFocus={autoFocus && item.priceCents === null}
            onChange={(priceCents) => dispatch(setItemPrice(item, priceCents))}
            onNext={() => onNext(itemId)}
          />
        }
      />
    </CardSegment>
  );
}

export default memo(PriceEntryItemRow);
