import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import StoreChoiceRow from "./StoreChoiceRow";
import { useTheme } from "../../contexts/ThemeContext";
import useAnnouncement from "../../hooks/useAnnouncement";
import useTranslation from "../../hooks/useTranslation";
import { getChoiceKey } from "../../utils/storeChoices";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import PillButton from "../common/PillButton";
import Tile from "../common/Tile";

const COLLAPSED_ROW_COUNT = 3;
const EXPANDED_ROW_COUNT = 24;

export default function StoreChoiceList({
  query,
  choices,
  position,
  isLoading,
  hasFailed,
  onSelect,
  onAddStore,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [expandedQuery, setExpandedQuery] = useState(null);
  const isExpanded = expandedQuery === query;
  const rows = choices.slice(0, isExpanded ? EXPANDED_ROW_COUNT : COLLAPSED_ROW_COUNT);
  const hasNoMatch = rows.length === 0 && !isLoading && !hasFailed && Boolean(query);

  useAnnouncement(hasNoMatch && t("goLive.search.empty"));

  return (
    <Card hasRows>
      {rows.map((choice) => (
        <StoreChoiceRow
          key={getChoiceKey(choice)}
          choice={choice}
          position={position}
          onPress={() => onSelect(choice)}
        />
      ))}
      {rows.length === 0 && isLoading && (
        <ListRow
          leading={<ActivityIndicator color={colors.accent} style={styles.spinner} />}
          title={t("goLive.search.loading")}
          titleColor="secondaryText"
        />
      )}
      {hasNoMatch && (
        <ListRow
          leading={<Tile emoji=":magnifying-glass-tilted-left:" tone="neutral" />}
          title={t("goLive.search.empty")}
          titleColor="secondaryText"
        />
      )}
      {!isExpanded && choices.length > COLLAPSED_ROW_COUNT && (
        <PillButton
          isCompact
          variant="plain"
          label={t("goLive.search.showMore")}
          onPress={() => setExpandedQuery(query)}
        />
      )}
      <ListRow
        leading={<Tile icon="add" />}
        title={t("goLive.unlisted.add")}
        titleColor="accent"
        trailing={null}
        onPress={onAddStore}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  spinner: { width: 40 },
});
