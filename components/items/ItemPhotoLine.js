import { StyleSheet, View } from "react-native";

import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import ThemedText from "../common/ThemedText";
import PhotoThumbnail from "../media/PhotoThumbnail";

// Aligns the photo with whatever follows the check mark of a checklist row.
const DEFAULT_INDENT = 47;

/** The item's photo. It sits outside the row's control, so a tap on it never checks the item. */
export default function ItemPhotoLine({ item, indent = DEFAULT_INDENT }) {
  const { t } = useTranslation();

  if (!item.photoId) {
    return null;
  }
  return (
    <View style={[styles.line, { paddingLeft: indent }]}>
      <PhotoThumbnail photoId={item.photoId} label={item.text} />
      <ThemedText variant="caption" color="secondaryText" style={styles.caption}>
        {t("items.photoCaption")}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  caption: { flex: 1 },
});
