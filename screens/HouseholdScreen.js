import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Banner from "../components/common/Banner";
import CardList from "../components/common/CardList";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import ActiveHouseholdCard from "../components/shoppingList/ActiveHouseholdCard";
import HouseholdCandidateRow from "../components/shoppingList/HouseholdCandidateRow";
import ReceivedInvitationCard from "../components/shoppingList/ReceivedInvitationCard";
import SentInvitationCard from "../components/shoppingList/SentInvitationCard";
import { SPACING } from "../config/theme";
import useTranslation from "../hooks/useTranslation";
import { selectFriends } from "../state/circles/selectors";
import {
  selectActiveHousehold,
  selectReceivedInvitations,
  selectSentInvitation,
} from "../state/shoppingList/households";

const SATELLITES = [":glass-of-milk:", ":bread:", ":red-apple:"];

export default function HouseholdScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const friends = useSelector(selectFriends);
  const household = useSelector(selectActiveHousehold);
  const sentInvitation = useSelector(selectSentInvitation);
  const receivedInvitations = useSelector(selectReceivedInvitations);
  const hasReceivedInvitation = receivedInvitations.length > 0;
  const candidates = household || sentInvitation || hasReceivedInvitation ? [] : friends;

  const header = (
    <View style={styles.header}>
      {receivedInvitations.map((invitation) => (
        <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {household && <ActiveHouseholdCard household={household} />}
      {sentInvitation && <SentInvitationCard invitation={sentInvitation} />}
      <EmptyView
        emoji=":house-with-garden:"
        satellites={SATELLITES}
        illustrationSize={160}
        title={t("list.household.heading")}
        message={t("list.household.explanation")}
      />
      {candidates.length > 0 && <SectionHeading title={t("list.household.choose")} />}
      {friends.length === 0 && (
        <FirstSyncGate>
          <Banner icon="people-outline" message={t("list.household.noFriends")} />
          <PillButton
            label={t("list.household.openCircles")}
            onPress={() => navigation.navigate("MainTabs", { screen: "Circles" }, { pop: true })}
          />
        </FirstSyncGate>
      )}
    </View>
  );

  return (
    <Screen section="list" title={t("list.household.title")} isScrollable={false}>
      <CardList
        rows={candidates}
        renderRow={(friend) => <HouseholdCandidateRow friend={friend} />}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
});
