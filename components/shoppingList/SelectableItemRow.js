import { StyleSheet } from "react-native";

import { SPACING } from "../../config/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import CheckMark from "../common/CheckMark";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import ItemIcon from "../items/ItemIcon";

export default function SelectableItemRow({ text, hasIcon = true, isSelected, onToggle }) {
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      role="checkbox"
      aria-label={text}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckMark checked={isSelected} />
      {hasIcon && !isLargeText && <ItemIcon text={text} size={36} />}
      <ThemedText
        color={isSelected ? "text" : "secondaryText"}
        numberOfLines={3}
        style={styles.text}
      >
        {text}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
