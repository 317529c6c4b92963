import { StyleSheet } from "react-native";

import DraftRow from "./DraftRow";
import { SPACING } from "../../../config/theme";
import useSheetTarget from "../../../hooks/useSheetTarget";
import useTranslation from "../../../hooks/useTranslation";
import CardSegment from "../../common/CardSegment";
import EmptyView from "../../common/EmptyView";
import ScreenList from "../../common/ScreenList";
import SectionHeading from "../../common/SectionHeading";
import ItemDetailsSheet from "../../items/ItemDetailsSheet";
import SelectableItemRow from "../../shoppingList/SelectableItemRow";

function buildSectionRows(sectionName, values) {
  return values.map((value, index) => ({
    key: value.id,
    sectionName,
    value,
    isFirst: index === 0,
    isLast: index === values.length - 1,
  }));
}

/** Lists the typed items, newest first to stay above the keyboard, and then the offers. */
export default function DraftList({ listDraft, showsOffers }) {
  const { drafts, offerGroups, updateDraft, removeDraft, toggleOffer } = listDraft;
  const { t } = useTranslation();
  const draftEditor = useSheetTarget();
  const offerRows = offerGroups.flatMap(({ name, offers }) => buildSectionRows(name, offers));
  const rows = [
    ...buildSectionRows("drafts", [...drafts].reverse()),
    ...(showsOffers ? offerRows : []),
  ];

  function renderRow({ item: { sectionName, value, isFirst, isLast } }) {
    return (
      <>
        {isFirst && sectionName !== "drafts" && (
          <SectionHeading
            title={t(`shopping.addItems.offers.${sectionName}`)}
            style={styles.heading}
          />
        )}
        <CardSegment isFirst={isFirst} isLast={isLast} style={isLast && styles.lastSegment}>
          {sectionName === "drafts" ? (
            <DraftRow
              draft={value}
              showsHint={isFirst}
              onEdit={() => draftEditor.openSheet(value)}
              onRemove={() => removeDraft(value.id)}
            />
          ) : (
            <SelectableItemRow
              text={value.item.text}
              isSelected={value.isSelected}
              onToggle={() => toggleOffer(value)}
            />
          )}
        </CardSegment>
      </>
    );
  }

  return (
    <>
      <ScreenList
        isRefreshable={false}
        data={rows}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyView
            emoji=":memo:"
            satellites={[":egg:", ":banana:", ":cheese-wedge:"]}
            illustrationSize={140}
            title={t("shopping.addItems.emptyTitle")}
            message={t("shopping.addItems.emptyMessage")}
          />
        }
      />
      {draftEditor.target && (
        <ItemDetailsSheet
          key={draftEditor.target.id}
          item={draftEditor.target}
          {...draftEditor.sheetProps}
          onSave={(changes) => updateDraft(draftEditor.target.id, changes)}
          onRemove={() => removeDraft(draftEditor.target.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.sm },
  lastSegment: { marginBottom: SPACING.md },
});
