import { StyleSheet, View } from "react-native";

import useTranslation from "../../../hooks/useTranslation";
import IconButton from "../../common/IconButton";
import ListRow from "../../common/ListRow";
import ItemIcon from "../../items/ItemIcon";

export default function DraftRow({ draft, showsHint, onEdit, onRemove }) {
  const { t } = useTranslation();
  const details = [
    draft.note,
    draft.soldOutPreference && t(`items.preferences.${draft.soldOutPreference}`),
    draft.photoId && t("media.photoAdded"),
  ];

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          hasWideTrailing
          leading={<ItemIcon text={draft.text} />}
          title={draft.text}
          subtitle={
            details.filter(Boolean).join(" · ") || (showsHint && t("shopping.addItems.detailsHint"))
          }
          trailing={null}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon="close"
        size={20}
        label={t("shopping.addItems.remove", { text: draft.text })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  summary: { flex: 1 },
});
