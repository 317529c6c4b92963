import FavouriteIcon from "./FavouriteIcon";
import useTranslation from "../../hooks/useTranslation";
import ListRow from "../common/ListRow";

/** One filled slot. Other props go to the ListRow. */
export default function FavouriteRow({ favourite: { slot, item, chainName }, ...rowProps }) {
  const { t } = useTranslation();

  return (
    <ListRow
      {...rowProps}
      leading={<FavouriteIcon slot={slot} item={item} size={48} />}
      title={item}
      subtitle={`${t(`favourites.slots.${slot}.name`)} · ${chainName}`}
    />
  );
}
