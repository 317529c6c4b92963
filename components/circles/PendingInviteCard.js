import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { postInviteAcceptance, postInviteDecline } from "../../api/invites";
import { SPACING } from "../../config/theme";
import useAsyncAction from "../../hooks/useAsyncAction";
import useJoinedSnackbar from "../../hooks/useJoinedSnackbar";
import useTranslation from "../../hooks/useTranslation";
import { sendRequestAndSync } from "../../state/apiRequests";
import ButtonRow from "../common/ButtonRow";
import Card from "../common/Card";
import ErrorBanner from "../common/ErrorBanner";
import PillButton from "../common/PillButton";
import ThemedText from "../common/ThemedText";
import Tile from "../common/Tile";

export default function PendingInviteCard({ invite, style }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const showJoinedSnackbar = useJoinedSnackbar();

  const acceptAction = useAsyncAction(async () => {
    const circle = await dispatch(sendRequestAndSync(postInviteAcceptance(invite.token)));
    showJoinedSnackbar(circle.id, circle.name);
  });
  const declineAction = useAsyncAction(() =>
    dispatch(sendRequestAndSync(postInviteDecline(invite.token))),
  );

  return (
    <Card style={style}>
      <View style={styles.summary}>
        <Tile emoji=":love-letter:" tone="purple" size={48} />
        <View style={styles.text}>
          <ThemedText variant="heading">
            {t("invites.join.title", { circle: invite.circleName })}
          </ThemedText>
          <ThemedText variant="label" color="secondaryText">
            {t("invites.pending.inviter", { name: invite.inviterName })}
          </ThemedText>
        </View>
      </View>
      <ThemedText variant="caption" color="secondaryText">
        {t("invites.join.privacy")}
      </ThemedText>
      <ErrorBanner message={acceptAction.errorMessage ?? declineAction.errorMessage} />
      <ButtonRow>
        <PillButton
          isCompact
          variant="secondary"
          label={t("invites.pending.decline")}
          isLoading={declineAction.isRunning}
          onPress={declineAction.runAction}
          style={styles.action}
        />
        <PillButton
          isCompact
          label={t("invites.join.confirm")}
          isLoading={acceptAction.isRunning}
          onPress={acceptAction.runAction}
          style={styles.action}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  action: { flexGrow: 1, minWidth: "45%" },
});
