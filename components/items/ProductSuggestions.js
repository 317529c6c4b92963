import { useMemo } from "react";

import SuggestionRow from "./SuggestionRow";
import useTranslation from "../../hooks/useTranslation";
import { getItemEmoji } from "../../utils/itemCategory";
import { suggestProducts } from "../../utils/productSuggestions";
import { normalizeForMatching } from "../../utils/text";
import Emoji from "../common/Emoji";

// These follow the user's history, so that a new account has suggestions too.
const DEFAULT_PRODUCT_KEYS = ["bananas", "coffee", "eggs", "tomatoes", "bread", "milk"];

/** `listedKeys` is the set of normalized texts that the list already has. */
export default function ProductSuggestions({ text, historyTexts, listedKeys, onSelect }) {
  const { t, language } = useTranslation();
  const unlistedTexts = useMemo(
    () =>
      [...historyTexts, ...DEFAULT_PRODUCT_KEYS.map((key) => t(`list.defaults.${key}`))].filter(
        (candidate) => !listedKeys.has(normalizeForMatching(candidate)),
      ),
    [historyTexts, listedKeys, t],
  );

  return (
    <SuggestionRow
      suggestions={suggestProducts(text, language, unlistedTexts)}
      getLabel={(suggestion) => t("items.addSuggestion", { text: suggestion })}
      renderIcon={(suggestion) => <Emoji shortcode={getItemEmoji(suggestion)} size={22} />}
      onSelect={onSelect}
    />
  );
}
