import { StyleSheet, View } from "react-native";

import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";
import { SPACING } from "../../config/theme";
import useIsLargeText from "../../hooks/useIsLargeText";

/**
 * A row of a card. With `onPress` and no `trailing` element, it ends in a chevron. With
 * `hasWideTrailing`, large text takes the space of `leading`, so that words do not break.
 */
export default function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  hasWideTrailing = false,
  onPress,
  ...containerProps
}) {
  const isLeadingHidden = useIsLargeText() && hasWideTrailing;
  const Container = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && trailing === undefined;

  return (
    <Container {...containerProps} onPress={onPress} style={styles.row}>
      {!isLeadingHidden && leading}
      <View style={styles.text}>
        <ThemedText color={titleColor}>{title}</ThemedText>
        {Boolean(subtitle) && (
          <ThemedText variant="caption" color="secondaryText">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-forward" color="secondaryText" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
