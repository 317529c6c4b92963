import { useState } from "react";

import PastePreviewRow from "./PastePreviewRow";
import { MAX_ITEM_TEXT_LENGTH, MAX_PASTED_ITEMS } from "../../config/limits";
import useTranslation from "../../hooks/useTranslation";
import { parsePastedList } from "../../utils/pastedList";
import { countCharacters } from "../../utils/text";
import Banner from "../common/Banner";
import Card from "../common/Card";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";
import Sheet from "../common/Sheet";

/**
 * A sheet in which the user reviews pasted `text`. Mount it to open it, and unmount it in
 * `onClose`, which fires after it has closed for any reason.
 *
 * @param {object} props
 * @param {(texts: string[], overflowText: string) => void} props.onConfirm
 */
export default function PastePreview({ text, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const [{ items, overflowText }] = useState(() => parsePastedList(text));
  const [rows, setRows] = useState(() =>
    items.map((item) => ({ ...item, isSelected: !item.isHeading })),
  );
  const selectedTexts = rows
    .filter((row) => row.isSelected)
    .map((row) => row.text.trim())
    .filter(Boolean);
  const overlongCount = selectedTexts.filter(
    (itemText) => countCharacters(itemText) > MAX_ITEM_TEXT_LENGTH,
  ).length;

  function updateRow(rowIndex, fields) {
    setRows(rows.map((row, index) => (index === rowIndex ? { ...row, ...fields } : row)));
  }

  function handleConfirm() {
    setIsVisible(false);
    onConfirm(selectedTexts, overflowText);
  }

  const footer = (
    <>
      <ErrorBanner
        message={overlongCount > 0 && t("list.paste.overlong", { count: overlongCount })}
      />
      <PillButton
        label={t("list.paste.confirm", { count: selectedTexts.length })}
        disabled={selectedTexts.length === 0 || overlongCount > 0}
        onPress={isVisible ? handleConfirm : undefined}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      emoji=":clipboard:"
      title={t("list.paste.title")}
      message={t("list.paste.message")}
      footer={footer}
      onClose={() => setIsVisible(false)}
      onHidden={onClose}
    >
      {Boolean(overflowText) && (
        <Banner
          icon="information-circle-outline"
          message={t("list.paste.overflow", { limit: MAX_PASTED_ITEMS })}
        />
      )}
      <Card hasRows>
        {rows.map((row, index) => (
          <PastePreviewRow key={index} row={row} onChange={(fields) => updateRow(index, fields)} />
        ))}
      </Card>
    </Sheet>
  );
}
