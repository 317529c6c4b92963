import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { selectRecentStoreNames } from "../../state/shoppingList/selectors";
import { suggestChainNames } from "../../utils/storeTag";
import SuggestionRow from "../items/SuggestionRow";
import StoreIcon from "../stores/StoreIcon";

export default function StoreTagSuggestions({ tagText, onSelect }) {
  const { t } = useTranslation();
  const storeNames = useSelector(selectRecentStoreNames);

  return (
    <SuggestionRow
      suggestions={suggestChainNames(tagText, storeNames)}
      getLabel={(store) => t("list.composer.tagSuggestion", { store })}
      renderIcon={(chainName) => <StoreIcon chainName={chainName} size={28} />}
      onSelect={onSelect}
    />
  );
}
