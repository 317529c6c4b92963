import { useMemo } from "react";
import { useSelector } from "react-redux";

import StoreTagSuggestions from "./StoreTagSuggestions";
import useTranslation from "../../hooks/useTranslation";
import { selectHistoryTexts } from "../../state/shoppingList/history";
import { selectOpenTextKeys } from "../../state/shoppingList/selectors";
import { splitAtStoreTag } from "../../utils/storeTag";
import { normalizeForMatching } from "../../utils/text";
import ProductSuggestions from "../items/ProductSuggestions";

// These follow the user's history, so that a new account has suggestions too.
const DEFAULT_PRODUCT_KEYS = ["bananas", "coffee", "eggs", "tomatoes", "bread", "milk"];

/** Suggests products for `text`, or stores after its "@". `onSelect` gets `{text, storeTag?}`. */
export default function ListSuggestions({ text, onSelect }) {
  const { t } = useTranslation();
  const historyTexts = useSelector(selectHistoryTexts);
  const openTextKeys = useSelector(selectOpenTextKeys);
  const { itemText, tagText } = splitAtStoreTag(text);

  const unlistedTexts = useMemo(
    () =>
      [...historyTexts, ...DEFAULT_PRODUCT_KEYS.map((key) => t(`list.defaults.${key}`))].filter(
        (candidate) => !openTextKeys.has(normalizeForMatching(candidate)),
      ),
    [historyTexts, openTextKeys, t],
  );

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
      historyTexts={unlistedTexts}
      onSelect={(suggestion) => onSelect({ text: suggestion })}
    />
  );
}
