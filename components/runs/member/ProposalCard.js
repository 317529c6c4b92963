import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useDispatch, useSelector } from "react-redux";

import { RADIUS, SPACING } from "../../../config/theme";
import { useServices } from "../../../contexts/ServicesContext";
import { useTheme } from "../../../contexts/ThemeContext";
import useAnnouncement from "../../../hooks/useAnnouncement";
import useIsLargeText from "../../../hooks/useIsLargeText";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import { answerProposal } from "../../../state/runs/mutations";
import { selectOwnItems } from "../../../state/runs/selectors";
import { getItemEmoji } from "../../../utils/itemCategory";
import { isRunFinished } from "../../../utils/runs";
import ButtonRow from "../../common/ButtonRow";
import Emoji from "../../common/Emoji";
import PillButton from "../../common/PillButton";
import ThemedText from "../../common/ThemedText";

/** Asks the member about the first replacement that awaits their answer, if there is one. */
export default function ProposalCard({ run }) {
  const dispatch = useDispatch();
  const { system } = useServices();
  const { tones } = useTheme();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { firstName: name } = useUserName(run.runnerId);
  const item = useSelector((state) =>
    selectOwnItems(state, run.id).find(({ proposalStatus }) => proposalStatus === "pending"),
  );

  const question = item && t("items.proposal.question", { proposal: item.proposalText });

  useAnnouncement(question);

  function sendAnswer(proposalStatus) {
    system.playTapHaptic();
    dispatch(answerProposal({ id: item.id, proposalText: item.proposalText, proposalStatus }));
  }

  if (!item || isRunFinished(run)) {
    return null;
  }
  return (
    <Animated.View
      key={item.id}
      entering={FadeIn}
      style={[styles.card, { backgroundColor: tones.amber.tint }]}
    >
      <View style={styles.question}>
        {!isLargeText && <Emoji shortcode={getItemEmoji(item.proposalText)} size={32} />}
        <View style={styles.fill}>
          <ThemedText variant="bodyBold">{question}</ThemedText>
          <ThemedText variant="caption">
            {t("items.proposal.reason", { name, text: item.text })}
          </ThemedText>
        </View>
      </View>
      <ButtonRow>
        <PillButton
          isCompact
          variant="secondary"
          label={t("items.proposal.decline")}
          onPress={() => sendAnswer("declined")}
          fillsRow
        />
        <PillButton
          isCompact
          label={t("items.proposal.accept")}
          onPress={() => sendAnswer("accepted")}
          fillsRow
        />
      </ButtonRow>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card },
  question: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
});
