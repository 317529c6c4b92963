import { useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import SurpriseIllustration from "./SurpriseIllustration";
import { SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import useReceipt from "../../hooks/useReceipt";
import useTranslation from "../../hooks/useTranslation";
import { selectIsFriend } from "../../state/circles/selectors";
import {
  selectUnrevealedSurprises,
  surpriseRevealed,
} from "../../state/settlements/revealedSurprises";
import { getItemTitle } from "../../utils/itemTitle";
import { findProduct } from "../../utils/productSearch";
import DoubleTapGuard from "../common/DoubleTapGuard";
import PillButton from "../common/PillButton";
import Screen from "../common/Screen";
import ThemedText from "../common/ThemedText";

/** A delivered surprise. Its recipient first sees it wrapped. */
export default function SurpriseReceipt({ request }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const { t } = useTranslation();
  const { items, isRunner, counterpartyId, counterpartyName: name, dayLabel } = useReceipt(request);
  const isFriend = useSelector((state) => selectIsFriend(state, counterpartyId));
  const isUnrevealed = useSelector(selectUnrevealedSurprises).some(({ id }) => id === request.id);
  const text = items.length > 0 ? getItemTitle(items[0]) : "";

  function handleReveal() {
    dispatch(surpriseRevealed(request.id));
    system.playSuccessHaptic();
    system.announceMessage(text);
  }

  function openGiverThread() {
    navigation.navigate("MessageThread", { threadType: "direct", threadId: counterpartyId });
  }

  const footer = isUnrevealed ? (
    <PillButton icon="gift" label={t("surprises.received.unwrap")} onPress={handleReveal} />
  ) : (
    !isRunner &&
    isFriend && (
      <PillButton icon="heart" label={t("surprises.received.thank")} onPress={openGiverThread} />
    )
  );
  const revealedMessage = t(isRunner ? "surprises.given" : "surprises.received.message", { name });

  return (
    <Screen
      section="profile"
      title={t("surprises.name")}
      subtitle={dayLabel}
      footer={footer && <DoubleTapGuard layoutKey={isUnrevealed}>{footer}</DoubleTapGuard>}
    >
      <View style={styles.content}>
        <Pressable aria-hidden accessible={false} disabled={!isUnrevealed} onPress={handleReveal}>
          <SurpriseIllustration
            emoji={findProduct(text)?.emoji ?? ":heart-with-ribbon:"}
            isRevealed={!isUnrevealed}
          />
        </Pressable>
        <ThemedText role="heading" variant="title" align="center">
          {isUnrevealed ? t("surprises.received.title", { name }) : text}
        </ThemedText>
        <ThemedText color="secondaryText" align="center">
          {isUnrevealed ? t("surprises.received.hint") : revealedMessage}
        </ThemedText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.md },
});
