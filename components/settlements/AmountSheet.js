import { useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { FONT_FAMILIES, SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import { formatDecimalAmount, validatePriceText } from "../../utils/money";
import ConfirmSheet from "../common/ConfirmSheet";
import TextField from "../common/TextField";
import ThemedText from "../common/ThemedText";

const CURRENCY_SYMBOL = "$";

/** Asks for one amount, such as a tip, a gift or the tax. An empty field saves zero. */
export default function AmountSheet({ label, valueCents, onSave, onClose, ...sheetProps }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [draft, setDraft] = useState(null);
  const text = draft?.text ?? (valueCents ? formatDecimalAmount(valueCents) : "");
  const { cents, errorMessage } = validatePriceText(text, t);

  function handleSave() {
    if (errorMessage) {
      setDraft({ text, isInvalid: true });
      return;
    }
    if ((cents ?? 0) !== valueCents) {
      onSave(cents ?? 0);
    }
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={t("common.save")}
      initialFocusRef={inputRef}
      onConfirm={handleSave}
      onClose={onClose}
      onHidden={() => setDraft(null)}
    >
      <TextField
        ref={inputRef}
        label={label}
        leading={
          <ThemedText aria-hidden variant="heading" color="accent">
            {CURRENCY_SYMBOL}
          </ThemedText>
        }
        placeholder={formatDecimalAmount(0)}
        keyboardType="decimal-pad"
        selectTextOnFocus={valueCents > 0}
        value={text}
        error={draft?.isInvalid ? errorMessage : undefined}
        onChangeText={(newText) => setDraft({ text: newText })}
        onSubmitEditing={handleSave}
        inputStyle={styles.input}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, paddingVertical: SPACING.md },
});
