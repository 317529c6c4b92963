import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "../../../config/theme";
import { useTheme } from "../../../contexts/ThemeContext";
import useTranslation from "../../../hooks/useTranslation";
import Card from "../../common/Card";
import Icon from "../../common/Icon";
import ThemedText from "../../common/ThemedText";
import Touchable from "../../common/Touchable";
import TaggedEntriesHint from "../../shoppingList/TaggedEntriesHint";

/** Shown to a member with no items on the run. Its box opens the list editor. */
export default function ListPromptCard({ runId }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <Card>
      <ThemedText role="heading" variant="heading">
        {t("shopping.member.prompt")}
      </ThemedText>
      <Touchable
        onPress={() => navigation.navigate("AddItems", { runId })}
        style={[styles.box, { borderColor: colors.outline }]}
      >
        <Icon name="add-circle" size={22} color="accent" />
        <ThemedText color="secondaryText" style={styles.placeholder}>
          {t("shopping.addItems.placeholder")}
        </ThemedText>
      </Touchable>
      <TaggedEntriesHint runId={runId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  placeholder: { flex: 1 },
});
