import { StyleSheet, View } from "react-native";

import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import ThemedText from "../common/ThemedText";
import PhotoThumbnail from "../media/PhotoThumbnail";

/** The item's photo. It sits outside the row's control, so a tap on it never checks the item. */
export default function ItemPhotoLine({ item }) {
  const { t } = useTranslation();

  if (!item.photoId) {
    return null;
  }
  return (
    <View style={styles.line}>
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
    paddingLeft: 47,
    paddingBottom: SPACING.sm,
  },
  caption: { flex: 1 },
});
