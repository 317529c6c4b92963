import { StyleSheet, View } from "react-native";

import { MAX_FONT_SCALES, MIN_TARGET_SIZE, SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import useTranslation from "../../hooks/useTranslation";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

const PAGE_NAMES = ["terms", "privacy"];

export default function LegalLinks() {
  const { linking, transport } = useServices();
  const { t, language } = useTranslation();

  return (
    <View style={styles.row}>
      {PAGE_NAMES.map((pageName) => (
        <Touchable
          key={pageName}
          role="link"
          onPress={() => linking.openUrl(`${transport.apiUrl}/${pageName}?lang=${language}`)}
          style={styles.link}
        >
          <ThemedText
            variant="caption"
            color="accent"
            maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
            style={styles.label}
          >
            {t(`onboarding.legal.${pageName}`)}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", paddingHorizontal: SPACING.md },
  label: { textDecorationLine: "underline" },
});
