import CardSegment from "./CardSegment";
import ScreenList from "./ScreenList";

/** A ScreenList that draws `renderRow(row)` for each of `rows` as one card. */
export default function CardList({ rows, renderRow, ...listProps }) {
  return (
    <ScreenList
      {...listProps}
      data={rows}
      renderItem={({ item: row, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(row)}
        </CardSegment>
      )}
    />
  );
}
