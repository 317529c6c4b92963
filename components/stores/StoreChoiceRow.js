import { useSelector } from "react-redux";

import StoreIcon from "./StoreIcon";
import useTranslation from "../../hooks/useTranslation";
import { selectRecentStoreChoices } from "../../state/stores/selectors";
import { formatStoreDetails, getChoiceKey } from "../../utils/storeChoices";
import CheckMark from "../common/CheckMark";
import ListRow from "../common/ListRow";

export default function StoreChoiceRow({ choice, position, isSelected = false, onPress }) {
  const { t } = useTranslation();
  const recentChoices = useSelector(selectRecentStoreChoices);
  const { chainName, store } = choice;
  const isRecent = recentChoices.map(getChoiceKey).includes(getChoiceKey(choice));
  const details = store
    ? formatStoreDetails(store, position) || t("goLive.search.onMap")
    : t("goLive.search.anyBranch");
  const subtitle = isRecent ? `${details} · ${t("goLive.search.recent")}` : details;

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={`${chainName}, ${subtitle}`}
      leading={<StoreIcon chainName={chainName} category={store?.category} />}
      title={chainName}
      subtitle={subtitle}
      trailing={<CheckMark checked={isSelected} />}
      onPress={onPress}
    />
  );
}
