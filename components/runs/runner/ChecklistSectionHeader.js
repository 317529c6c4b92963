import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { shallowEqual, useSelector } from "react-redux";

import { CATEGORIES } from "../../../config/products";
import { MAX_FONT_SCALES, SPACING } from "../../../config/theme";
import useIsCompactLayout from "../../../hooks/useIsCompactLayout";
import useShortUserName from "../../../hooks/useShortUserName";
import useTranslation from "../../../hooks/useTranslation";
import { selectItemById, selectRequestById } from "../../../state/runs/selectors";
import { getItemTotals } from "../../../utils/itemTotals";
import { formatCents } from "../../../utils/money";
import { isRunnerRequest } from "../../../utils/runs";
import Badge from "../../common/Badge";
import CardSegment from "../../common/CardSegment";
import Emoji from "../../common/Emoji";
import IconButton from "../../common/IconButton";
import ThemedText from "../../common/ThemedText";
import UserAvatar from "../../common/UserAvatar";

function selectSectionTotals(state, entries) {
  return getItemTotals(entries.map(({ itemId }) => selectItemById(state, itemId)).filter(Boolean));
}

/** The first row of a checklist card: a category or a requester, with its running totals. */
function ChecklistSectionHeader({ section, isFirstSection, onOptionsPress }) {
  const { category, entries } = section;
  const { requestId, requesterId } = entries[0];
  const { t } = useTranslation();
  const separator = useIsCompactLayout() ? "\n" : " · ";
  const name = useShortUserName(requesterId);
  const request = useSelector((state) => (category ? null : selectRequestById(state, requestId)));
  const totals = useSelector((state) => selectSectionTotals(state, entries), shallowEqual);
  const isMemberList = request?.status === "open" && !request.surprise && !isRunnerRequest(request);

  function renderStatus() {
    if (request?.surprise) {
      return <Badge tone="purple" icon="gift" label={t("items.status.surprise")} />;
    }
    if (isMemberList && totals.resolvedCount === 0 && entries.every((entry) => entry.isNew)) {
      return (
        <Animated.View entering={ZoomIn}>
          <Badge tone="amber" label={t("shopping.checklist.newList")} />
        </Animated.View>
      );
    }
    return (
      <ThemedText variant="caption" color="secondaryText" align="right" maxFontSizeMultiplier={1.3}>
        {t("shopping.checklist.progress", totals)}
        {totals.totalCents > 0 && `${separator}${formatCents(totals.totalCents)}`}
      </ThemedText>
    );
  }

  return (
    <CardSegment isFirst style={[styles.header, !isFirstSection && styles.spaced]}>
      <View style={[styles.content, !isMemberList && styles.contentWithoutButton]}>
        {category ? (
          <Emoji shortcode={CATEGORIES[category].emoji} size={28} />
        ) : (
          <UserAvatar userId={requesterId} size={32} />
        )}
        <ThemedText
          role="heading"
          variant="bodyBold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
          style={styles.title}
        >
          {category ? t(`items.categories.${category}`) : name}
        </ThemedText>
        {renderStatus()}
      </View>
      {isMemberList && (
        <IconButton
          icon="ellipsis-vertical"
          size={18}
          label={t("shopping.request.title", { name })}
          onPress={() => onOptionsPress(requestId)}
        />
      )}
    </CardSegment>
  );
}

export default memo(ChecklistSectionHeader);

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: "row", alignItems: "center" },
  spaced: { marginTop: SPACING.md },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingLeft: 10 },
  contentWithoutButton: { paddingRight: SPACING.md },
  title: { flex: 1 },
});
