import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useDispatch } from "react-redux";

import { RADIUS, SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useShowSnackbar } from "../../contexts/SnackbarContext";
import { useTheme } from "../../contexts/ThemeContext";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { shareInvite } from "../../state/circles/invites";
import ButtonRow from "../common/ButtonRow";
import Card from "../common/Card";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";
import ThemedText from "../common/ThemedText";

const QR_CODE_SIZE = 200;

export default function InviteLinkCard({ invite }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { colors, tones } = useTheme();
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const shareAction = useAsyncAction(() => dispatch(shareInvite(invite)));

  async function handleCopy() {
    await system.copyText(invite.url);
    showSnackbar({ messageKey: "invites.link.copied" });
  }

  return (
    <Card>
      <ThemedText role="heading" variant="title" align="center">
        {t("invites.link.scan")}
      </ThemedText>
      <View
        accessible
        role="img"
        aria-label={t("invites.link.qrCode")}
        style={[styles.code, { borderColor: colors.border }]}
      >
        <QRCode
          value={invite.url}
          size={QR_CODE_SIZE}
          quietZone={SPACING.xl}
          color={tones.accent.solid}
        />
      </View>
      <ThemedText variant="label" color="secondaryText" align="center">
        {t("invites.link.notice")}
      </ThemedText>
      <ErrorBanner message={shareAction.errorMessage} />
      <ButtonRow>
        <PillButton
          isCompact
          variant="secondary"
          icon="share-outline"
          label={t("invites.link.share")}
          onPress={shareAction.runAction}
          fillsRow
          style={styles.action}
        />
        <PillButton
          isCompact
          variant="secondary"
          icon="copy-outline"
          label={t("invites.link.copy")}
          onPress={handleCopy}
          fillsRow
          style={styles.action}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: "center", borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  action: { paddingHorizontal: SPACING.sm },
});
