import { useRef, useState } from "react";
import { useSelector } from "react-redux";

import StoreTagSuggestions from "./StoreTagSuggestions";
import useTranslation from "../../hooks/useTranslation";
import { selectStoreTagNames } from "../../state/shoppingList/selectors";
import { findEntryDraftError } from "../../utils/entryDrafts";
import { getItemEmoji } from "../../utils/itemCategory";
import { parseStoreTag, resolveStoreTag } from "../../utils/storeTag";
import Banner from "../common/Banner";
import ButtonRow from "../common/ButtonRow";
import PillButton from "../common/PillButton";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";

const EMPTY_DRAFT = { text: "", storeTag: null };

/**
 * A sheet that edits the text and store of a list entry or a pin. Mount it to open it, and unmount
 * it in `onClose`. `onSave` gets the changed fields only, and may return an error to keep it open.
 */
export default function EntryDraftSheet({
  title,
  saveLabel,
  original = EMPTY_DRAFT,
  onSave,
  onDelete,
  onClose,
}) {
  const { t, translateError } = useTranslation();
  const storeNames = useSelector(selectStoreTagNames);
  const textInputRef = useRef(null);
  const [isVisible, setIsVisible] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [text, setText] = useState(original.text);
  const [storeName, setStoreName] = useState(original.storeTag ?? "");
  const [error, setError] = useState(null);
  const errorMessage = error && translateError(error);
  const hasEdits = text !== original.text || storeName !== (original.storeTag ?? "");

  function saveChanges(draft) {
    const changes = Object.entries(draft).filter(([name, value]) => value !== original[name]);
    return changes.length > 0 ? onSave(Object.fromEntries(changes)) : null;
  }

  function handleSave() {
    const draft = parseStoreTag(text, storeNames);
    draft.storeTag ??= resolveStoreTag(storeName, storeNames);
    const saveError = findEntryDraftError(draft) ?? saveChanges(draft);
    setError(saveError);
    setIsVisible(Boolean(saveError));
  }

  function handleDelete() {
    setIsVisible(false);
    onDelete();
  }

  if (isConfirmingDiscard) {
    return (
      <Sheet
        isVisible={isVisible}
        title={t("common.discard.title")}
        message={t("common.discard.message")}
        onClose={() => setIsConfirmingDiscard(false)}
        onHidden={onClose}
      >
        <PillButton
          variant="danger"
          label={t("common.discard.confirm")}
          onPress={() => setIsVisible(false)}
        />
        <PillButton
          variant="plain"
          label={t("common.discard.cancel")}
          onPress={() => setIsConfirmingDiscard(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible={isVisible}
      emoji={getItemEmoji(text)}
      title={title}
      initialFocusRef={original.text ? undefined : textInputRef}
      onClose={() => (hasEdits ? setIsConfirmingDiscard(true) : setIsVisible(false))}
      onHidden={onClose}
    >
      {original.claimedRunId && <Banner icon="cart-outline" message={t("list.claim.editNotice")} />}
      <TextField
        ref={textInputRef}
        enterKeyHint="done"
        label={t("list.draft.text")}
        placeholder={t("list.draft.placeholder")}
        value={text}
        error={error?.field !== "storeTag" && errorMessage}
        onChangeText={setText}
        onSubmitEditing={isVisible ? handleSave : undefined}
      />
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        icon="storefront-outline"
        label={t("list.draft.store")}
        placeholder={t("list.anyStore")}
        value={storeName}
        error={error?.field === "storeTag" && errorMessage}
        onChangeText={setStoreName}
      />
      <StoreTagSuggestions
        tagText={storeNames.includes(storeName) ? "" : storeName}
        onSelect={setStoreName}
      />
      <ButtonRow>
        {onDelete && (
          <PillButton
            variant="danger"
            label={t("common.delete")}
            onPress={isVisible ? handleDelete : undefined}
          />
        )}
        <PillButton label={saveLabel} onPress={isVisible ? handleSave : undefined} fillsRow />
      </ButtonRow>
    </Sheet>
  );
}
