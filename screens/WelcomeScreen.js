import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import InviteWaitingNotice from "../components/circles/InviteWaitingNotice";
import Banner from "../components/common/Banner";
import PillButton from "../components/common/PillButton";
import Snackbar from "../components/common/Snackbar";
import ThemedText from "../components/common/ThemedText";
import LanguageSwitch from "../components/onboarding/LanguageSwitch";
import LegalLinks from "../components/onboarding/LegalLinks";
import WelcomeHero from "../components/onboarding/WelcomeHero";
import { MAX_FONT_SCALES, SCREEN_CONTENT_PADDING, SPACING } from "../config/theme";
import useTranslation from "../hooks/useTranslation";
import { selectHasSessionExpired } from "../state/session";

export default function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasSessionExpired = useSelector(selectHasSessionExpired);

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <WelcomeHero />
      <View style={[styles.body, { paddingBottom: insets.bottom }]}>
        <View style={styles.pitch}>
          <ThemedText
            role="heading"
            variant="display"
            color="accent"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {t("common.appName")}
          </ThemedText>
          <ThemedText color="secondaryText" align="center">
            {t("onboarding.welcome.tagline")}
          </ThemedText>
        </View>
        <Snackbar />
        <InviteWaitingNotice />
        {hasSessionExpired && (
          <Banner icon="time-outline" message={t("onboarding.welcome.expired")} />
        )}
        <PillButton
          label={t("onboarding.signIn")}
          onPress={() => navigation.navigate("EmailEntry")}
        />
        <View style={styles.language}>
          <LanguageSwitch />
        </View>
        <View>
          <ThemedText
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
            style={styles.consent}
          >
            {t("onboarding.legal.consent")}
          </ThemedText>
          <LegalLinks />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { ...SCREEN_CONTENT_PADDING, gap: SPACING.md },
  pitch: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  language: { alignSelf: "center", width: 220 },
  consent: { marginBottom: -SPACING.sm },
});
