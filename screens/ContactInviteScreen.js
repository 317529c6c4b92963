import { useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import ContactInviteFooter from "../components/circles/ContactInviteFooter";
import ContactListPlaceholder from "../components/circles/ContactListPlaceholder";
import ContactRow from "../components/circles/ContactRow";
import Banner from "../components/common/Banner";
import CardList from "../components/common/CardList";
import Screen from "../components/common/Screen";
import TextField from "../components/common/TextField";
import ThemedText from "../components/common/ThemedText";
import UnavailableScreen from "../components/common/UnavailableScreen";
import { SPACING } from "../config/theme";
import useDeviceContacts from "../hooks/useDeviceContacts";
import useTranslation from "../hooks/useTranslation";
import { selectCircleById } from "../state/circles/selectors";
import { toggleElement } from "../utils/arrays";
import { filterContactRows } from "../utils/contactRows";

export default function ContactInviteScreen({ route }) {
  const { circleId } = route.params;
  const { t } = useTranslation();
  const circle = useSelector((state) => selectCircleById(state, circleId));
  const contacts = useDeviceContacts();
  const [query, setQuery] = useState("");
  const [selectedNumbers, setSelectedNumbers] = useState([]);
  const visibleRows = useMemo(
    () => filterContactRows(contacts.rows, query),
    [contacts.rows, query],
  );
  const hasContacts = contacts.rows.length > 0;

  const toggleNumber = useCallback((phoneNumber) => {
    setSelectedNumbers((numbers) => toggleElement(numbers, phoneNumber));
  }, []);

  if (!circle) {
    return <UnavailableScreen entityName="circle" />;
  }

  const searchField = (
    <TextField
      isLabelHidden
      icon="search"
      label={t("invites.contacts.search")}
      placeholder={t("invites.contacts.search")}
      autoCorrect={false}
      clearButtonMode="always"
      enterKeyHint="search"
      value={query}
      onChangeText={setQuery}
    />
  );
  const header = (
    <>
      {contacts.status === "limited" && (
        <Banner
          icon="people-outline"
          message={t("invites.contacts.limited")}
          actionLabel={t("invites.contacts.chooseMore")}
          onAction={contacts.requestMoreContacts}
        />
      )}
      {visibleRows.length > 0 && (
        <ThemedText variant="caption" color="secondaryText">
          {t("invites.contacts.privacy")}
        </ThemedText>
      )}
    </>
  );

  return (
    <Screen
      section="circles"
      title={t("invites.contacts.title")}
      subtitle={circle.name}
      isScrollable={false}
      toolbar={hasContacts && searchField}
      footer={
        hasContacts && <ContactInviteFooter circleId={circleId} phoneNumbers={selectedNumbers} />
      }
    >
      <CardList
        isRefreshable={false}
        keyboardDismissMode="on-drag"
        rows={visibleRows}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<ContactListPlaceholder circleId={circleId} contacts={contacts} />}
        renderRow={(row) => (
          <ContactRow
            row={row}
            isSelected={selectedNumbers.includes(row.phoneNumber)}
            onToggle={toggleNumber}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.md },
});
