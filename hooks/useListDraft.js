import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../contexts/ServicesContext";
import { listDraftChanged, listDraftCleared, selectListDraft } from "../state/shopping/listDrafts";
import { selectRunOffers } from "../state/shoppingList/offers";

const EMPTY_DETAILS = { note: null, photoId: null, soldOutPreference: null };

const OFFER_GROUPS = [
  { name: "taggedEntries", sourceField: "listEntryId", isPreselected: true },
  { name: "pins", sourceField: "boardPinId", isPreselected: false },
  { name: "untaggedEntries", sourceField: "listEntryId", isPreselected: false },
];

/** Holds a list before it is sent: typed items, plus the selected list entries and pins. */
export default function useListDraft(runId, requesterId) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const sourcesByGroup = useSelector((state) => selectRunOffers(state, runId));
  const target = { runId, requesterId };
  const {
    text: inputText,
    items: drafts,
    selectionById,
  } = useSelector((state) => selectListDraft(state, target));
  const saveChanges = (changes) => dispatch(listDraftChanged({ ...target, ...changes }));
  const setDrafts = (items) => saveChanges({ items });

  const offerGroups = (requesterId ? [] : OFFER_GROUPS).map((group) => ({
    name: group.name,
    offers: sourcesByGroup[group.name].map(({ id, text }) => ({
      id,
      item: { text, [group.sourceField]: id },
      isSelected: selectionById[id] ?? group.isPreselected,
    })),
  }));
  const selectedOffers = offerGroups.flatMap(({ offers }) =>
    offers.filter((offer) => offer.isSelected),
  );

  return {
    text: inputText,
    drafts,
    offerGroups,
    items: [...selectedOffers.map((offer) => offer.item), ...drafts],
    setText: (text) => saveChanges({ text }),
    addDrafts: (texts) =>
      setDrafts([
        ...drafts,
        ...texts.map((text) => ({ ...EMPTY_DETAILS, id: system.createId(), text })),
      ]),
    updateDraft: (id, changes) =>
      setDrafts(drafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft))),
    removeDraft: (id) => setDrafts(drafts.filter((draft) => draft.id !== id)),
    toggleOffer: (offer) =>
      saveChanges({ selectionById: { ...selectionById, [offer.id]: !offer.isSelected } }),
    clearDraft: () => dispatch(listDraftCleared(target)),
  };
}
