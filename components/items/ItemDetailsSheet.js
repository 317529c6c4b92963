import { useState } from "react";
import { StyleSheet, View } from "react-native";

import useTranslation from "../../hooks/useTranslation";
import { getItemEmoji } from "../../utils/itemCategory";
import { validateItemNote, validateItemText } from "../../utils/itemValidation";
import ButtonRow from "../common/ButtonRow";
import ChipGroup from "../common/ChipGroup";
import PillButton from "../common/PillButton";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";
import ThemedText from "../common/ThemedText";
import PhotoAttachment from "../media/PhotoAttachment";

const SOLD_OUT_PREFERENCES = ["similar", "skip", "ask"];

/**
 * The form for an item's text, note, photo and sold-out preference. Dismissing it saves too, and
 * `onSave` receives only the edited fields, so that it cannot overwrite another device's edit.
 */
export default function ItemDetailsSheet({ item, isVisible, onSave, onRemove, onClose }) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState({});
  const { text, note, photoId, soldOutPreference } = { ...item, ...edits };
  const textError = validateItemText(text, t);
  const noteError = validateItemNote(note ?? "", t);

  function createFieldSetter(fieldName) {
    return (value) => setEdits((currentEdits) => ({ ...currentEdits, [fieldName]: value }));
  }

  function handleSave() {
    if (!isVisible || textError || noteError) {
      return;
    }
    const values = { text: text.trim(), note: note?.trim() || null, photoId, soldOutPreference };
    const changes = Object.entries(values).filter(([name, value]) => value !== item[name]);
    if (changes.length > 0) {
      onSave(Object.fromEntries(changes));
    }
    onClose();
  }

  function handleRemove() {
    onClose();
    onRemove();
  }

  return (
    <Sheet
      isVisible={isVisible}
      emoji={getItemEmoji(text)}
      title={t("items.details.title")}
      onClose={text.trim() ? handleSave : onClose}
      onHidden={() => setEdits({})}
      footer={
        <ButtonRow>
          <PillButton variant="danger" label={t("items.details.remove")} onPress={handleRemove} />
          <PillButton label={t("common.save")} onPress={handleSave} fillsRow />
        </ButtonRow>
      }
    >
      <TextField
        label={t("items.details.text")}
        value={text}
        error={textError}
        enterKeyHint="done"
        onChangeText={createFieldSetter("text")}
      />
      <TextField
        label={t("items.details.note")}
        placeholder={t("items.details.notePlaceholder")}
        value={note ?? ""}
        error={noteError}
        enterKeyHint="done"
        onChangeText={createFieldSetter("note")}
      />
      <View style={styles.field}>
        <ThemedText variant="labelBold">{t("items.details.preference")}</ThemedText>
        <ChipGroup
          label={t("items.details.preference")}
          options={SOLD_OUT_PREFERENCES.map((value) => ({
            value,
            label: t(`items.preferences.${value}`),
          }))}
          value={soldOutPreference}
          onChange={createFieldSetter("soldOutPreference")}
        />
      </View>
      <View style={styles.field}>
        <ThemedText variant="labelBold">{t("items.photoCaption")}</ThemedText>
        <PhotoAttachment photoId={photoId} label={text} onChange={createFieldSetter("photoId")} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
