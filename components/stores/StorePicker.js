import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import LocationHint from "./LocationHint";
import StoreChoiceList from "./StoreChoiceList";
import StoreChoiceRow from "./StoreChoiceRow";
import UnlistedStoreForm from "./UnlistedStoreForm";
import { MAX_STORE_NAME_LENGTH } from "../../config/limits";
import { SPACING } from "../../config/theme";
import useCurrentPosition from "../../hooks/useCurrentPosition";
import useStoreSearch from "../../hooks/useStoreSearch";
import useTranslation from "../../hooks/useTranslation";
import { validateLength } from "../../utils/text";
import Banner from "../common/Banner";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import PillButton from "../common/PillButton";
import TextField from "../common/TextField";

/**
 * Chooses a branch, a chain or an unlisted store.
 *
 * @param {object} props
 * @param {import("../../utils/storeChoices").StoreChoice | null} props.value
 * @param {Function} props.onChange Receives the choice, or null, and the device's position.
 */
export default function StorePicker({ value, onChange, initialQuery = "" }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const [isAddingStore, setIsAddingStore] = useState(false);
  const { position, status, requestPosition } = useCurrentPosition();
  const { choices, isLoading, hasFailed, retrySearch } = useStoreSearch(query.trim(), position);

  function handleClear() {
    onChange(null, position);
  }

  function handleSelect(choice) {
    Keyboard.dismiss();
    setIsAddingStore(false);
    onChange(choice, position);
  }

  // Collapsing to the choice brings the rest of the form into view.
  if (value) {
    return (
      <Card hasRows>
        <StoreChoiceRow isSelected choice={value} position={position} onPress={handleClear} />
        <PillButton
          isCompact
          variant="plain"
          label={t("goLive.search.change")}
          onPress={handleClear}
        />
      </Card>
    );
  }
  if (isAddingStore) {
    return (
      <UnlistedStoreForm
        name={query}
        position={position}
        onNameChange={setQuery}
        onSubmit={handleSelect}
        onCancel={() => setIsAddingStore(false)}
      />
    );
  }
  return (
    <View style={styles.picker}>
      <TextField
        isLabelHidden
        label={t("goLive.search.label")}
        placeholder={t("goLive.search.label")}
        icon="search"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        autoCapitalize="words"
        enterKeyHint="search"
        error={validateLength(query, MAX_STORE_NAME_LENGTH, t)}
        trailing={
          Boolean(query) && (
            <IconButton
              icon="close-circle"
              size={20}
              label={t("goLive.search.clear")}
              onPress={() => setQuery("")}
            />
          )
        }
      />
      <StoreChoiceList
        query={query.trim()}
        choices={choices}
        position={position}
        isLoading={isLoading || (!query && status === "loading")}
        hasFailed={hasFailed}
        onSelect={handleSelect}
        onAddStore={() => setIsAddingStore(true)}
      />
      {hasFailed ? (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t("goLive.search.failed")}
          actionLabel={t("common.retry")}
          onAction={retrySearch}
        />
      ) : (
        <LocationHint status={status} onRequestPosition={requestPosition} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
});
