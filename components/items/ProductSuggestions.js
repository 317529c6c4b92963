import SuggestionRow from "./SuggestionRow";
import useTranslation from "../../hooks/useTranslation";
import { getItemEmoji } from "../../utils/itemCategory";
import { suggestProducts } from "../../utils/productSuggestions";
import Emoji from "../common/Emoji";

export default function ProductSuggestions({ text, historyTexts, onSelect }) {
  const { t, language } = useTranslation();

  return (
    <SuggestionRow
      suggestions={suggestProducts(text, language, historyTexts)}
      getLabel={(suggestion) => t("items.addSuggestion", { text: suggestion })}
      renderIcon={(suggestion) => <Emoji shortcode={getItemEmoji(suggestion)} size={22} />}
      onSelect={onSelect}
    />
  );
}
