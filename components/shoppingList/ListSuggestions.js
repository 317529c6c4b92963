import { useSelector } from "react-redux";

import StoreTagSuggestions from "./StoreTagSuggestions";
import { selectHistoryTexts } from "../../state/shoppingList/history";
import { selectOpenTextKeys } from "../../state/shoppingList/selectors";
import { splitAtStoreTag } from "../../utils/storeTag";
import ProductSuggestions from "../items/ProductSuggestions";

/** Suggests products for `text`, or stores after its "@". `onSelect` gets `{text, storeTag?}`. */
export default function ListSuggestions({ text, onSelect }) {
  const historyTexts = useSelector(selectHistoryTexts);
  const openTextKeys = useSelector(selectOpenTextKeys);
  const { itemText, tagText } = splitAtStoreTag(text);

  if (itemText && tagText !== null) {
    return (
      <StoreTagSuggestions
        tagText={tagText}
        onSelect={(storeTag) => onSelect({ text: itemText, storeTag })}
      />
    );
  }
  return (
    <ProductSuggestions
      text={text}
      historyTexts={historyTexts}
      listedKeys={openTextKeys}
      onSelect={(suggestion) => onSelect({ text: suggestion })}
    />
  );
}
