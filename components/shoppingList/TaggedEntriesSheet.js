import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import SelectableItemRow from "./SelectableItemRow";
import { MAX_REQUEST_ITEMS } from "../../config/limits";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import useCurrentTime from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectRequestableEntries } from "../../state/shoppingList/offers";
import { addEntriesToRun } from "../../state/shoppingList/thunks";
import { toggleElement } from "../../utils/arrays";
import { formatCalendarDay, formatClockTime } from "../../utils/dates";
import Banner from "../common/Banner";
import PillButton from "../common/PillButton";
import Sheet from "../common/Sheet";

/** Asks which tagged entries to request from a friend's `run`. Unmount it in `onClose`. */
export default function TaggedEntriesSheet({ run, onClose }) {
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const currentTime = useCurrentTime();
  const { t, language } = useTranslation();
  const { firstName: name } = useUserName(run.runnerId);
  const currentEntries = useSelector((state) =>
    selectRequestableEntries(state, run.id, currentTime),
  );
  const [deselectedIds, setDeselectedIds] = useState([]);
  // Sending claims the entries, so the closing animation shows this copy of them.
  const [closingEntries, setClosingEntries] = useState(null);
  const entries = closingEntries ?? currentEntries.slice(0, MAX_REQUEST_ITEMS);
  const selectedEntries = entries.filter(({ id }) => !deselectedIds.includes(id));
  const count = selectedEntries.length;
  const titleKey = run.arrivedAt ? "list.request.titleArrived" : "list.request.title";

  function closeSheet() {
    setClosingEntries(entries);
  }

  function handleSend() {
    closeSheet();
    dispatch(addEntriesToRun(run.id, selectedEntries));
    showSnackbar({ messageKey: "list.request.sent", values: { name, count } });
  }

  const buttons = (
    <>
      <PillButton
        icon="paper-plane"
        label={t("list.request.confirm", { count })}
        disabled={count === 0}
        onPress={closingEntries ? undefined : handleSend}
      />
      <PillButton variant="plain" label={t("common.notNow")} onPress={closeSheet} />
    </>
  );
  const footer =
    entries.length > 0 ? buttons : <PillButton label={t("common.ok")} onPress={closeSheet} />;

  return (
    <Sheet
      isVisible={!closingEntries}
      emoji=":shopping-cart:"
      title={t(titleKey, { name, store: run.chainName })}
      message={t("list.request.message", { name, count: entries.length })}
      rows={entries}
      renderRow={({ id, text }) => (
        <SelectableItemRow
          text={text}
          isSelected={!deselectedIds.includes(id)}
          onToggle={() => setDeselectedIds((ids) => toggleElement(ids, id))}
        />
      )}
      footer={footer}
      onClose={closeSheet}
      onHidden={onClose}
    >
      {run.status === "scheduled" && (
        <Banner
          icon="calendar-outline"
          message={t("list.request.scheduled", {
            day: formatCalendarDay(run.scheduledFor, language, currentTime),
            time: formatClockTime(run.scheduledFor, language),
          })}
        />
      )}
    </Sheet>
  );
}
