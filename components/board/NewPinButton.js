import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";

import { RADIUS, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import { addPin } from "../../state/board/thunks";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import DraftSheet from "../shoppingList/DraftSheet";

export default function NewPinButton({ circleId }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t("board.create")}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, { borderColor: colors.outline, backgroundColor: colors.surface }]}
      >
        <Icon name="pin" color="accent" />
        <ThemedText color="secondaryText" style={styles.label}>
          {t("board.create")}
        </ThemedText>
      </Touchable>
      {isSheetOpen && (
        <DraftSheet
          title={t("board.create")}
          saveLabel={t("board.createConfirm")}
          onSave={(draft) => dispatch(addPin({ circleId, storeTag: null, ...draft }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1 },
});
