import { StyleSheet, View } from "react-native";

import SelectableItemRow from "./SelectableItemRow";
import { MAX_ITEM_TEXT_LENGTH } from "../../config/limits";
import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import { countCharacters } from "../../utils/text";
import TextField from "../common/TextField";

/** A line that was pasted too long keeps its input while selected, also once it is short enough. */
export default function PastePreviewRow({ row, onChange }) {
  const { t } = useTranslation();
  const excessCount = countCharacters(row.text.trim()) - MAX_ITEM_TEXT_LENGTH;

  return (
    <View>
      <SelectableItemRow
        text={row.text}
        hasIcon={row.isSelected || !row.isHeading}
        isSelected={row.isSelected}
        onToggle={() => onChange({ isSelected: !row.isSelected })}
      />
      {row.exceedsMaxLength && row.isSelected && (
        <TextField
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          label={t("list.paste.shorten")}
          value={row.text}
          error={
            excessCount > 0 &&
            t("list.paste.excess", { count: excessCount, limit: MAX_ITEM_TEXT_LENGTH })
          }
          onChangeText={(text) => onChange({ text })}
          style={styles.field}
          inputStyle={styles.input}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  input: { minHeight: 128 },
});
