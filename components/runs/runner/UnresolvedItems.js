import useTranslation from "../../../hooks/useTranslation";
import Card from "../../common/Card";
import ListRow from "../../common/ListRow";
import Tile from "../../common/Tile";
import ItemIcon from "../../items/ItemIcon";

const MAX_ROWS = 4;

export default function UnresolvedItems({ items }) {
  const { t } = useTranslation();
  const visibleItems = items.length > MAX_ROWS ? items.slice(0, MAX_ROWS - 1) : items;
  const hiddenCount = items.length - visibleItems.length;

  return (
    <Card hasRows>
      {visibleItems.map(({ id, text, surprise }) => (
        <ListRow
          key={id}
          leading={<ItemIcon text={text} />}
          title={text}
          subtitle={surprise && t("surprises.pending.unchecked")}
        />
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
