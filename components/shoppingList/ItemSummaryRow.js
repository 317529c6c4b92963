import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, SPACING } from "../../config/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import useTranslation from "../../hooks/useTranslation";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import ItemIcon from "../items/ItemIcon";

const LEADING_WIDTH = 52;
const MIN_SUMMARY_WIDTH = 140;
const MAX_SHORT_TEXT_LENGTH = 32;

/** The layout of a list entry or a pin. `children` follow the text, or wrap below it. */
export default function ItemSummaryRow({
  leading,
  text,
  caption,
  accessory,
  isChecked,
  isEditable,
  onEdit,
  children,
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const hasLongText = [text, caption].some((line) => line?.length > MAX_SHORT_TEXT_LENGTH);
  const leadingWidth = leading ? LEADING_WIDTH : 0;
  const minContentWidth = isLargeText || hasLongText ? "70%" : leadingWidth + MIN_SUMMARY_WIDTH;
  const Summary = isEditable ? Touchable : View;
  const editProps = isEditable && {
    "aria-label": t("list.editLabel", { text }),
    accessibilityValue: { text: caption },
    onPress: onEdit,
  };

  return (
    <View style={[styles.row, !leading && styles.rowWithoutLeading]}>
      <View style={[styles.content, { flexBasis: minContentWidth }]}>
        {leading}
        <Summary {...editProps} style={styles.summary}>
          {!isLargeText && <ItemIcon text={text} />}
          <View style={styles.texts}>
            <ThemedText
              color={isChecked ? "secondaryText" : "text"}
              style={isChecked && styles.checkedText}
            >
              {text}
            </ThemedText>
            {Boolean(caption) && (
              <ThemedText variant="caption" color="secondaryText">
                {caption}
              </ThemedText>
            )}
          </View>
          {accessory}
        </Summary>
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
    paddingRight: SPACING.md,
  },
  rowWithoutLeading: { paddingLeft: SPACING.md },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: "row" },
  summary: {
    flex: 1,
    marginVertical: 6,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  checkedText: { textDecorationLine: "line-through" },
  trailing: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginVertical: 6,
  },
});
