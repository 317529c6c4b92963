import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import PageDots from "../components/onboarding/PageDots";
import TourCard from "../components/onboarding/TourCard";
import TourPager from "../components/onboarding/TourPager";
import { SPACING } from "../config/theme";
import { useServices } from "../contexts/ServicesContext";
import useHardwareBack from "../hooks/useHardwareBack";
import useTranslation from "../hooks/useTranslation";
import { updateProfile } from "../state/account/mutations";
import { selectCircles } from "../state/circles/selectors";

const CARDS = [
  {
    name: "circles",
    section: "circles",
    emoji: ":houses:",
    satellites: [
      ":dog-face:",
      ":old-woman-medium:",
      ":man-beard-medium-dark:",
      ":woman-red-hair-light:",
      ":girl-medium-light:",
    ],
  },
  {
    name: "runs",
    section: "home",
    emoji: ":megaphone:",
    satellites: [":automobile:", ":convenience-store:", ":bell:"],
  },
  {
    name: "lists",
    section: "list",
    emoji: ":shopping-cart:",
    satellites: [":check-mark-button:", ":egg:", ":bread:", ":avocado:", ":lemon:"],
  },
  {
    name: "receipts",
    section: "receipts",
    emoji: ":handshake:",
    satellites: [":red-heart:", ":receipt:", ":money-with-wings:"],
  },
  {
    name: "surprises",
    section: "profile",
    emoji: ":wrapped-gift:",
    satellites: [":tulip:", ":hot-beverage:", ":taco:", ":doughnut:", ":pretzel:"],
  },
];

export default function TourScreen({ navigation, route }) {
  const isSignUp = Boolean(route.params?.isSignUp);
  const dispatch = useDispatch();
  const { system } = useServices();
  const { t } = useTranslation();
  const circles = useSelector(selectCircles);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === CARDS.length - 1;
  // A contacts invite adds a new user to its circle without a prompt.
  const joinedCircleNames = isSignUp ? circles.map(({ name }) => name).join(", ") : "";

  function showCard(index) {
    setCardIndex(index);
    const key = `onboarding.tour.${CARDS[index].name}`;
    system.announceMessage([t(`${key}.title`), t(`${key}.message`)].join(". "));
  }

  useHardwareBack(cardIndex > 0, () => showCard(cardIndex - 1));

  function finishTour() {
    if (isSignUp) {
      dispatch(updateProfile({ tourDone: true }));
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      section={CARDS[cardIndex].section}
      title={t("onboarding.tour.title")}
      subtitle={joinedCircleNames && t("invites.join.joined", { circle: joinedCircleNames })}
      leadingButton={isSignUp ? "none" : "close"}
      footer={
        <View style={styles.buttons}>
          {!isLastCard && (
            <PillButton variant="plain" label={t("onboarding.tour.skip")} onPress={finishTour} />
          )}
          <PillButton
            label={t(isLastCard ? "onboarding.tour.finish" : "onboarding.tour.next")}
            onPress={isLastCard ? finishTour : () => showCard(cardIndex + 1)}
            style={styles.mainButton}
          />
        </View>
      }
    >
      <TourPager
        pages={CARDS.map((card) => (
          <TourCard key={card.name} {...card} />
        ))}
        pageIndex={cardIndex}
        onChange={showCard}
      />
      <PageDots pageCount={CARDS.length} pageIndex={cardIndex} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
  mainButton: { flexGrow: 1 },
});
