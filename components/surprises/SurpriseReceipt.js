import { useNavigation } from "@react-navigation/native";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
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
import { findProduct } from "../../utils/productSearch";
import PillButton from "../common/PillButton";
import Screen from "../common/Screen";
import ThemedText from "../common/ThemedText";
import DoubleTapGuard from "../settlements/DoubleTapGuard";

/** A delivered surprise. Its recipient first sees it wrapped. */
export default function SurpriseReceipt({ request }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { system } = useServices();
  const { t } = useTranslation();
  const { items, isRunner, counterpartyId, counterpartyName: name, dayLabel } = useReceipt(request);
  const isFriend = useSelector((state) => selectIsFriend(state, counterpartyId));
  const isWrapped = useSelector(selectUnrevealedSurprises).some(({ id }) => id === request.id);
  const text = items[0]?.substituteText ?? items[0]?.text ?? "";

  function handleUnwrap() {
    dispatch(surpriseRevealed(request.id));
    system.playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(text);
  }

  function openChat() {
    navigation.navigate("MessageThread", { threadType: "direct", threadId: counterpartyId });
  }

  const footer = isWrapped ? (
    <PillButton icon="gift" label={t("surprises.received.unwrap")} onPress={handleUnwrap} />
  ) : (
    !isRunner &&
    isFriend && <PillButton icon="heart" label={t("surprises.received.thank")} onPress={openChat} />
  );
  const revealedMessage = t(isRunner ? "surprises.given" : "surprises.received.message", { name });

  return (
    <Screen
      section="profile"
      title={t("surprises.name")}
      subtitle={dayLabel}
      footer={footer && <DoubleTapGuard layoutKey={isWrapped}>{footer}</DoubleTapGuard>}
    >
      <View style={styles.content}>
        <Pressable accessible={false} disabled={!isWrapped} onPress={handleUnwrap}>
          <SurpriseIllustration
            emoji={findProduct(text)?.emoji ?? ":heart-with-ribbon:"}
            isRevealed={!isWrapped}
          />
        </Pressable>
        <ThemedText role="heading" variant="title" align="center">
          {isWrapped ? t("surprises.received.title", { name }) : text}
        </ThemedText>
        <ThemedText color="secondaryText" align="center">
          {isWrapped ? t("surprises.received.hint") : revealedMessage}
        </ThemedText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.md },
});
