import { memo } from "react";
import { useSelector } from "react-redux";

import CheckableItemRow from "./CheckableItemRow";
import { selectItemById } from "../../../state/runs/selectors";
import CardSegment from "../../common/CardSegment";
import Highlight from "../../common/Highlight";
import ItemRow from "../../items/ItemRow";

/** One entry of the checklist. A removed item stays on screen, disabled, so no row shifts. */
function ChecklistRow({ entry, showsRequester, isLast, isCheckable, onOptionsPress }) {
  const storedItem = useSelector((state) => selectItemById(state, entry.itemId));
  const item = storedItem ?? { text: entry.text, isRemoved: true };
  const rowProps = { item, requesterId: entry.requesterId, showsRequester };
  const handleOptionsPress = () => onOptionsPress(entry.itemId);

  return (
    <CardSegment isLast={isLast}>
      {entry.isNew && <Highlight tone="amber" />}
      {isCheckable ? (
        <CheckableItemRow {...rowProps} onOptionsPress={handleOptionsPress} />
      ) : (
        <ItemRow
          {...rowProps}
          onPress={item.isRemoved || item.surprise ? undefined : handleOptionsPress}
        />
      )}
    </CardSegment>
  );
}

export default memo(ChecklistRow);
