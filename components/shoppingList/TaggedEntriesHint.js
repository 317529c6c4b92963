import { useSelector } from "react-redux";

import useCurrentTime from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import { selectRequestableEntries } from "../../state/shoppingList/offers";
import { getItemEmoji } from "../../utils/itemCategory";
import Banner from "../common/Banner";

/** Says, on a run's card, which entries are tagged for its store. */
export default function TaggedEntriesHint({ runId }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const entries = useSelector((state) => selectRequestableEntries(state, runId, currentTime));

  if (entries.length === 0) {
    return null;
  }
  const { text } = entries[0];
  return (
    <Banner
      emoji={getItemEmoji(text)}
      message={t("list.taggedHint", { text, count: entries.length - 1 })}
    />
  );
}
