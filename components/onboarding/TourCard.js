import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "../../config/theme";
import { ThemeProvider } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import Card from "../common/Card";
import EmptyView from "../common/EmptyView";

export default function TourCard({ name, section, emoji, satellites }) {
  const { t } = useTranslation();

  return (
    <ThemeProvider section={section}>
      <Card style={styles.card}>
        <EmptyView
          emoji={emoji}
          satellites={satellites}
          illustrationSize={280}
          title={t(`onboarding.tour.${name}.title`)}
          message={t(`onboarding.tour.${name}.message`)}
        />
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.sheet },
});
