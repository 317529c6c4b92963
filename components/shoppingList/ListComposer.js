import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import ListSuggestions from "./ListSuggestions";
import PastePreview from "./PastePreview";
import useFitsSingleLine from "../../hooks/useFitsSingleLine";
import useIsLargeText from "../../hooks/useIsLargeText";
import useListActions from "../../hooks/useListActions";
import useTranslation from "../../hooks/useTranslation";
import { selectStoreTagNames } from "../../state/shoppingList/selectors";
import { parsePastedList } from "../../utils/pastedList";
import { parseStoreTag } from "../../utils/storeTag";
import IconButton from "../common/IconButton";
import TextField from "../common/TextField";

// The margins, the icon and both buttons.
const RESERVED_WIDTH = 184;

/** The input of My List. One line is added at once, and several lines open the paste preview. */
export default function ListComposer({ inputRef }) {
  const { addDrafts } = useListActions();
  const { t, translateError } = useTranslation();
  const isLargeText = useIsLargeText();
  const storeNames = useSelector(selectStoreTagNames);
  const [text, setText] = useState("");
  const [error, setError] = useState(null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const fitsSingleLine = useFitsSingleLine(text, RESERVED_WIDTH);
  const { items } = parsePastedList(text);

  function submitDrafts(drafts, remainingText = "") {
    const limitError = addDrafts(drafts);
    setError(limitError);
    if (!limitError) {
      setText(remainingText);
    }
  }

  function submitTexts(texts, remainingText) {
    submitDrafts(
      texts.map((itemText) => parseStoreTag(itemText, storeNames)),
      remainingText,
    );
  }

  function handleSubmit() {
    if (items.length > 1) {
      setIsPreviewOpen(true);
    } else if (items.length === 1) {
      submitTexts([items[0].text]);
    } else if (text.trim()) {
      setError({ code: "listTextMissing" });
    } else {
      inputRef.current.blur();
    }
  }

  function handleChangeText(nextText) {
    // Some keyboards insert a line break for Return instead of submitting.
    if (nextText === `${text}\n`) {
      handleSubmit();
      return;
    }
    setText(nextText);
    setError(null);
    setIsPreviewOpen(items.length <= 1 && parsePastedList(nextText).items.length > 1);
  }

  const buttons = (
    <>
      {(items.length > 1 || Boolean(error)) && (
        <IconButton
          icon="close-circle"
          label={t("list.composer.clear")}
          onPress={() => handleChangeText("")}
        />
      )}
      <IconButton
        icon="arrow-up-circle"
        color="accent"
        size={32}
        label={t("list.composer.submit")}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <>
      <TextField
        ref={inputRef}
        isLabelHidden
        // A single-line input would drop the line breaks of a paste.
        multiline
        numberOfLines={fitsSingleLine ? 1 : 2}
        submitBehavior="submit"
        enterKeyHint="done"
        icon="add-circle"
        label={t("list.composer.label")}
        placeholder={t(isLargeText ? "list.composer.label" : "list.composer.placeholder")}
        hint={items.length > 1 && t("list.composer.linesWaiting")}
        error={error && translateError(error)}
        trailing={text !== "" && buttons}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        inputStyle={styles.input}
      />
      {items.length <= 1 && (
        <ListSuggestions text={text} onSelect={(draft) => submitDrafts([draft])} />
      )}
      {isPreviewOpen && (
        <PastePreview text={text} onConfirm={submitTexts} onClose={() => setIsPreviewOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 120 },
});
