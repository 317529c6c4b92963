import { linkItemSources } from "../../utils/itemSources";
import { addItems, updateItem } from "../runs/mutations";
import { selectRunOffers } from "../shoppingList/offers";

/** Adds `draftItems` to a run. An item is created without its photo, which follows as an update. */
export function sendList({ runId, requesterId, draftItems }) {
  return (dispatch, getState, { services }) => {
    const linkedItems = requesterId
      ? draftItems
      : linkItemSources(draftItems, selectRunOffers(getState(), runId));
    const items = linkedItems.map((item) => ({ ...item, id: services.system.createId() }));
    dispatch(
      addItems({ runId, requesterId, items: items.map(({ photoId: _photoId, ...item }) => item) }),
    );
    for (const { id, photoId } of items.filter((item) => item.photoId)) {
      dispatch(updateItem({ id, photoId }));
    }
  };
}
