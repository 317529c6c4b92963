import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import IconButton from "../components/common/IconButton";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import EntryList from "../components/shoppingList/EntryList";
import InvitationBanner from "../components/shoppingList/InvitationBanner";
import ListComposer from "../components/shoppingList/ListComposer";
import { SPACING } from "../config/theme";
import useTranslation from "../hooks/useTranslation";
import useUserName from "../hooks/useUserName";
import { selectPartnerId } from "../state/shoppingList/households";

const SATELLITES = [":banana:", ":glass-of-milk:", ":avocado:", ":baguette-bread:", ":egg:"];

export default function MyListScreen() {
  const navigation = useNavigation();
  const inputRef = useRef(null);
  const { t } = useTranslation();
  const partnerId = useSelector(selectPartnerId);
  const { firstName: partnerName } = useUserName(partnerId);

  const householdButton = (
    <IconButton
      icon={partnerId ? "people-outline" : "person-add-outline"}
      color="onSolid"
      label={t("list.household.title")}
      onPress={() => navigation.navigate("Household")}
    />
  );

  const emptyView = (
    <FirstSyncGate>
      <EmptyView
        emoji=":memo:"
        satellites={SATELLITES}
        illustrationSize={190}
        title={t("list.empty.title")}
        message={t("list.empty.message")}
      >
        <PillButton
          icon="add"
          label={t("list.empty.action")}
          onPress={() => inputRef.current.focus()}
        />
      </EmptyView>
    </FirstSyncGate>
  );

  return (
    <Screen
      section="list"
      title={t("common.tabs.list")}
      subtitle={partnerId ? t("list.sharedWith", { name: partnerName }) : t("list.private")}
      headerAction={householdButton}
      toolbar={<ListComposer inputRef={inputRef} />}
      isScrollable={false}
    >
      <EntryList header={<InvitationBanner style={styles.banner} />} emptyView={emptyView} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
