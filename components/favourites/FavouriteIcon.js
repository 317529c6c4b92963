import { FAVOURITE_SLOTS } from "../../config/favourites";
import { findProduct } from "../../utils/productSearch";
import Tile from "../common/Tile";

export default function FavouriteIcon({ slot, item = "", size }) {
  const { emoji, tone } = FAVOURITE_SLOTS[slot];

  return <Tile emoji={findProduct(item)?.emoji ?? emoji} tone={tone} size={size} />;
}
