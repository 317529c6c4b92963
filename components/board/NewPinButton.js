import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

export default function NewPinButton({ onPress }) {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t("board.create")}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.outline, backgroundColor: colors.surface }]}
    >
      <Icon name="add-circle" color="accent" />
      <ThemedText color="secondaryText" style={styles.label}>
        {t("board.create")}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1 },
});
