import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import useFitsSingleLine from "../../../hooks/useFitsSingleLine";
import useIsLargeText from "../../../hooks/useIsLargeText";
import useTranslation from "../../../hooks/useTranslation";
import { selectHistoryTexts } from "../../../state/shoppingList/history";
import { LINE_BREAK, parsePastedList } from "../../../utils/pastedList";
import { normalizeForMatching } from "../../../utils/text";
import IconButton from "../../common/IconButton";
import TextField from "../../common/TextField";
import ProductSuggestions from "../../items/ProductSuggestions";

// The margins and the button.
const RESERVED_WIDTH = 106;

/** The field is multiline because a single-line input drops the line breaks of a paste. */
export default function ItemEntryField({
  text,
  autoFocus,
  showsHistory,
  addedItems,
  onChangeText,
  onAdd,
  onPreviewRequest,
}) {
  const { t, translateError } = useTranslation();
  const isLargeText = useIsLargeText();
  const fitsSingleLine = useFitsSingleLine(text, RESERVED_WIDTH);
  const [rejectedText, setRejectedText] = useState(null);
  const addedKeys = new Set(addedItems.map((item) => normalizeForMatching(item.text)));
  const historyTexts = useSelector(selectHistoryTexts);

  function submitText(submittedText) {
    const { items } = parsePastedList(submittedText);
    if (items.length === 0) {
      setRejectedText(text);
    } else if (items.length === 1 && !items[0].exceedsMaxLength) {
      onAdd(items[0].text);
    } else {
      onChangeText(submittedText);
      Keyboard.dismiss();
      onPreviewRequest();
    }
  }

  function handleChangeText(nextText) {
    const isLineBreakAdded = nextText.split(LINE_BREAK).length > text.split(LINE_BREAK).length;
    if (isLineBreakAdded) {
      submitText(nextText);
    } else {
      onChangeText(nextText);
    }
  }

  return (
    <>
      <TextField
        multiline
        numberOfLines={fitsSingleLine ? 1 : 3}
        isLabelHidden
        autoFocus={autoFocus}
        label={t("shopping.addItems.label")}
        placeholder={t(isLargeText ? "shopping.addItems.label" : "shopping.addItems.placeholder")}
        value={text}
        error={
          Boolean(text) && text === rejectedText && translateError({ code: "listTextMissing" })
        }
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={() => submitText(text)}
        inputStyle={styles.input}
        trailing={
          <IconButton
            icon="add-circle"
            size={30}
            color="accent"
            label={t("shopping.addItems.add")}
            disabled={!text.trim()}
            onPress={() => submitText(text)}
          />
        }
      />
      <ProductSuggestions
        text={text}
        historyTexts={showsHistory ? historyTexts : []}
        listedKeys={addedKeys}
        onSelect={onAdd}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 116 },
});
