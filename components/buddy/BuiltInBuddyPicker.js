import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import BuddyAvatar from "./BuddyAvatar";
import { BUDDY_EMOJI_BY_ID } from "../../config/buddies";
import { RADIUS, SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import { chooseBuiltInBuddy, selectBuddy } from "../../state/media/buddy";
import Card from "../common/Card";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

function BuddyOption({ id }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isSelected = useSelector((state) => selectBuddy(state).id === id);

  function handlePress() {
    if (!isSelected) {
      system.playTapHaptic();
      dispatch(chooseBuiltInBuddy(id));
    }
  }

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} style={styles.option}>
      <View style={[styles.ring, isSelected && { borderColor: colors.accent }]}>
        <BuddyAvatar buddy={{ kind: "builtin", id }} size={54} />
      </View>
      <ThemedText
        variant={isSelected ? "labelBold" : "label"}
        color={isSelected ? "accent" : "secondaryText"}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {t(`buddy.names.${id}`)}
      </ThemedText>
    </Touchable>
  );
}

export default function BuiltInBuddyPicker() {
  return (
    <Card style={styles.card}>
      <View role="radiogroup" style={styles.grid}>
        {Object.keys(BUDDY_EMOJI_BY_ID).map((id) => (
          <BuddyOption key={id} id={id} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  option: { width: "25%", alignItems: "center" },
  ring: { padding: 2, borderWidth: 3, borderRadius: RADIUS.pill, borderColor: "transparent" },
});
