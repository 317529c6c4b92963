import { useState } from "react";
import { shallowEqual } from "react-redux";

/**
 * Defers another device's change to the text, note or photo of `item` until `showLatestDetails` is
 * called, because it can change the height of the item's row. A local edit shows at once.
 */
export default function useDeferredItemDetails(item) {
  const details = { text: item.text, note: item.note ?? null, photoId: item.photoId ?? null };
  const [previousDetails, setPreviousDetails] = useState(details);
  const [visibleDetails, setVisibleDetails] = useState(details);

  if (!shallowEqual(details, previousDetails)) {
    setPreviousDetails(details);
    if (item.pendingSync) {
      setVisibleDetails(details);
    }
  }

  return {
    visibleItem: { ...item, ...visibleDetails },
    hasDeferredChange: !item.isRemoved && !shallowEqual(details, visibleDetails),
    isPhotoAddition:
      Boolean(details.photoId) && shallowEqual({ ...details, photoId: null }, visibleDetails),
    showLatestDetails: () => setVisibleDetails(details),
  };
}
