import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useIsCompactLayout from "../../hooks/useIsCompactLayout";
import { selectRunItems } from "../../state/runs/selectors";
import { getItemTitle } from "../../utils/itemTitle";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";
import ItemIcon from "../items/ItemIcon";

const MAX_ICON_COUNTS = { compact: 4, regular: 5 };

/** Decorative icons of the run's first items. Once it is done, only of the checked ones. */
export default function RunItemsPreview({ run }) {
  const { colors } = useTheme();
  const runItems = useSelector((state) => selectRunItems(state, run.id));
  const items = run.status === "done" ? runItems.filter((item) => item.checked) : runItems;
  const maxIconCount = MAX_ICON_COUNTS[useIsCompactLayout() ? "compact" : "regular"];
  const hiddenCount = items.length - maxIconCount;

  if (items.length === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.row}>
      {items.slice(0, maxIconCount).map((item) => (
        <View key={item.id}>
          <ItemIcon text={getItemTitle(item)} />
          {item.checked && (
            <View style={[styles.checkMark, { backgroundColor: colors.surface }]}>
              <Icon name="checkmark-circle" size={20} color="success" />
            </View>
          )}
        </View>
      ))}
      {hiddenCount > 0 && (
        <ThemedText variant="labelBold" color="secondaryText">
          +{hiddenCount}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10 },
  checkMark: { position: "absolute", right: -6, bottom: -SPACING.xs, borderRadius: RADIUS.pill },
});
