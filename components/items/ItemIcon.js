import { memo } from "react";

import { CATEGORIES } from "../../config/products";
import { getItemCategory, getItemEmoji } from "../../utils/itemCategory";
import Tile from "../common/Tile";

/** The decorative icon of the product that `text` names, on its category's tint. */
function ItemIcon({ text, size }) {
  return (
    <Tile emoji={getItemEmoji(text)} tone={CATEGORIES[getItemCategory(text)].tone} size={size} />
  );
}

export default memo(ItemIcon);
