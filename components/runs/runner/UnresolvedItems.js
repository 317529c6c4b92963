import { useSelector } from "react-redux";

import useTranslation from "../../../hooks/useTranslation";
import { selectRunItems } from "../../../state/runs/selectors";
import { isItemResolved } from "../../../utils/itemTotals";
import Card from "../../common/Card";
import ListRow from "../../common/ListRow";
import Tile from "../../common/Tile";
import ItemIcon from "../../items/ItemIcon";

const MAX_ROWS = 3;

export default function UnresolvedItems({ runId }) {
  const { t } = useTranslation();
  const items = useSelector((state) => selectRunItems(state, runId));
  const unresolvedItems = items.filter((item) => !isItemResolved(item));
  const hiddenCount = unresolvedItems.length - MAX_ROWS;

  return (
    <Card hasRows>
      {unresolvedItems.slice(0, MAX_ROWS).map(({ id, text }) => (
        <ListRow key={id} leading={<ItemIcon text={text} />} title={text} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          leading={<Tile icon="ellipsis-horizontal" tone="neutral" />}
          title={t("shopping.finish.more", { hiddenCount })}
          titleColor="secondaryText"
        />
      )}
    </Card>
  );
}
