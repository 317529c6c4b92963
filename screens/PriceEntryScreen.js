import { useCallback, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector, useStore } from "react-redux";

import Banner from "../components/common/Banner";
import Card from "../components/common/Card";
import ListRow from "../components/common/ListRow";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import ScreenList from "../components/common/ScreenList";
import Tile from "../components/common/Tile";
import UnavailableScreen from "../components/common/UnavailableScreen";
import PriceEntryItemRow from "../components/settlements/PriceEntryItemRow";
import PriceEntryRequestRow from "../components/settlements/PriceEntryRequestRow";
import PriceField from "../components/settlements/PriceField";
import { SPACING } from "../config/theme";
import { useCommitPriceDrafts } from "../contexts/PriceDraftContext";
import useTranslation from "../hooks/useTranslation";
import { setRunTax } from "../state/settlements/mutations";
import {
  areRowsEqual,
  selectIsTaxAwaitingPrices,
  selectPriceEntryRows,
  selectUnpricedItemIds,
} from "../state/settlements/priceEntryRows";
import { selectReceiptEntity } from "../state/settlements/selectors";
import { formatCents } from "../utils/money";

export default function PriceEntryScreen({ navigation, route }) {
  const { runId, requestId, unpricedOnly = false } = route.params;
  const dispatch = useDispatch();
  const store = useStore();
  const commitPriceDrafts = useCommitPriceDrafts();
  const { t } = useTranslation();
  const run = useSelector((state) => selectReceiptEntity(state, "runs", runId));
  // Captured once, so that a row keeps its index after its price is typed.
  const [itemIds] = useState(() =>
    unpricedOnly ? selectUnpricedItemIds(store.getState(), runId) : null,
  );
  const rows = useSelector(
    (state) => selectPriceEntryRows(state, { runId, requestId, itemIds }),
    areRowsEqual,
  );
  const isTaxAwaitingPrices = useSelector((state) => selectIsTaxAwaitingPrices(state, runId));
  const listRef = useRef(null);
  const itemInputsRef = useRef({});
  const taxInputRef = useRef(null);

  const registerInput = useCallback((itemId, input) => {
    itemInputsRef.current[itemId] = input;
  }, []);

  const focusNextInput = useCallback(
    (itemId) => {
      const currentIndex = rows.findIndex(({ id }) => id === itemId);
      const index = rows.findIndex(
        (row, rowIndex) => rowIndex > currentIndex && row.kind === "item",
      );
      if (index === -1) {
        taxInputRef.current.focus();
        listRef.current.scrollToEnd();
      } else {
        itemInputsRef.current[rows[index].id]?.focus();
        listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
      }
    },
    [rows],
  );

  function handleDone() {
    if (commitPriceDrafts()) {
      navigation.goBack();
    }
  }

  function scrollToUnmeasuredRow({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: (index - 1) * averageItemLength });
  }

  function renderRow({ item: { kind, id }, index }) {
    return kind === "request" ? (
      <PriceEntryRequestRow requestId={id} isFirst={index === 0} />
    ) : (
      <PriceEntryItemRow
        itemId={id}
        isLast={rows[index + 1]?.kind !== "item"}
        autoFocus={unpricedOnly && index === 1}
        registerInput={registerInput}
        onNext={focusNextInput}
      />
    );
  }

  if (!run) {
    return <UnavailableScreen entityName="receipt" />;
  }
  return (
    <Screen
      section="receipts"
      title={t("settlements.prices.title")}
      subtitle={run.chainName}
      isScrollable={false}
      footer={<PillButton label={t("common.done")} onPress={handleDone} />}
    >
      <ScreenList
        ref={listRef}
        data={rows}
        isRefreshable={false}
        hasInputs
        renderItem={renderRow}
        onScrollToIndexFailed={scrollToUnmeasuredRow}
        ListEmptyComponent={
          <Banner
            tone="accent"
            icon="lock-closed-outline"
            message={t("settlements.prices.empty")}
          />
        }
        ListFooterComponent={
          <Card hasRows style={styles.taxCard}>
            <ListRow
              hasWideTrailing
              leading={<Tile emoji=":abacus:" tone="amber" />}
              title={t("settlements.tax.label")}
              subtitle={t(`settlements.tax.${isTaxAwaitingPrices ? "notShared" : "subtitle"}`)}
              trailing={
                <PriceField
                  ref={taxInputRef}
                  label={t("settlements.tax.label")}
                  placeholder={formatCents(0)}
                  valueCents={run.taxCents || null}
                  onChange={(cents) => dispatch(setRunTax({ runId, taxCents: cents ?? 0 }))}
                />
              }
            />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  taxCard: { marginTop: SPACING.md },
});
