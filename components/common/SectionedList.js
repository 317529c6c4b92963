import { StyleSheet, View } from "react-native";

import CardSegment from "./CardSegment";
import ScreenList from "./ScreenList";
import SectionHeading from "./SectionHeading";
import { SPACING } from "../../config/theme";

function listSectionCells({ title, cards = [], rows = [] }, sectionIndex) {
  if (cards.length + rows.length === 0) {
    return [];
  }
  const elements = [
    <SectionHeading key="heading" title={title} style={styles.heading} />,
    ...cards.map((card) => (
      <View key={card.key} style={styles.cardEnd}>
        {card}
      </View>
    )),
    ...rows.map((row, index) => {
      const isLast = index === rows.length - 1;
      return (
        <CardSegment
          key={row.key}
          isFirst={index === 0}
          isLast={isLast}
          style={isLast && styles.cardEnd}
        >
          {row}
        </CardSegment>
      );
    }),
  ];
  return elements.map((element) => ({ key: `${sectionIndex}:${element.key}`, element }));
}

function renderCell({ item: cell }) {
  return cell.element;
}

/**
 * A ScreenList of `sections`. Each has a `title` and an array of keyed elements: `cards`, which
 * stand alone, or `rows`, which form one card. An empty section is left out.
 */
export default function SectionedList({ sections, ...listProps }) {
  return (
    <ScreenList {...listProps} data={sections.flatMap(listSectionCells)} renderItem={renderCell} />
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.sm },
  cardEnd: { marginBottom: SPACING.md },
});
