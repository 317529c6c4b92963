import { useSelector } from "react-redux";

import { selectChainCategory } from "../../state/stores/selectors";
import Tile from "../common/Tile";

const TILE_PROPS_BY_CATEGORY = {
  grocery: { emoji: ":convenience-store:", tone: "green" },
  wholesale: { emoji: ":package:", tone: "amber" },
  pharmacy: { emoji: ":pill:", tone: "berry" },
  hardware: { emoji: ":hammer-and-wrench:", tone: "blue" },
  pet: { emoji: ":dog-face:", tone: "amber" },
  coffee: { emoji: ":hot-beverage:", tone: "amber" },
  fastFood: { emoji: ":takeout-box:", tone: "red" },
  treats: { emoji: ":cupcake:", tone: "purple" },
  convenience: { emoji: ":cup-with-straw:", tone: "teal" },
  general: { emoji: ":shopping-cart:", tone: "blue" },
  other: { emoji: ":shopping-bags:", tone: "teal" },
};

/** The icon of a store's `category`, which is looked up by `chainName` when it is not given. */
export default function StoreIcon({ chainName, category, size }) {
  const resolvedCategory = useSelector(
    (state) => category ?? selectChainCategory(state, chainName),
  );

  return <Tile {...TILE_PROPS_BY_CATEGORY[resolvedCategory]} size={size} />;
}
