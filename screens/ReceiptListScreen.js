import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import CardList from "../components/common/CardList";
import EmptyView from "../components/common/EmptyView";
import ErrorBanner from "../components/common/ErrorBanner";
import FirstSyncGate from "../components/common/FirstSyncGate";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import SkeletonRows from "../components/common/SkeletonRows";
import OpenBalances from "../components/settlements/OpenBalances";
import ReceiptGroupRow from "../components/settlements/ReceiptGroupRow";
import { SPACING } from "../config/theme";
import useAsyncAction from "../hooks/useAsyncAction";
import useTranslation from "../hooks/useTranslation";
import { loadNextReceiptPage } from "../state/settlements/archive";
import {
  selectBalances,
  selectHasOlderReceipts,
  selectReceiptGroups,
} from "../state/settlements/selectors";
import { describeBalanceTotals } from "../utils/receiptText";

export default function ReceiptListScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const groups = useSelector(selectReceiptGroups);
  const balances = useSelector(selectBalances);
  const hasOlderReceipts = useSelector(selectHasOlderReceipts);
  const paging = useAsyncAction(() => dispatch(loadNextReceiptPage()));

  const header = (
    <View style={styles.header}>
      <OpenBalances />
      <SectionHeading title={t("receipts.history")} />
    </View>
  );

  const pagingStatus = (
    <View style={styles.footer}>
      {paging.error ? (
        <ErrorBanner
          message={paging.errorMessage}
          actionLabel={t("common.retry")}
          onAction={paging.runAction}
        />
      ) : (
        <SkeletonRows rowCount={2} />
      )}
    </View>
  );

  const emptyView = (
    <FirstSyncGate>
      <EmptyView
        emoji=":receipt:"
        satellites={[":wrapped-gift:", ":shopping-bags:", ":money-with-wings:"]}
        title={t("receipts.empty.title")}
        message={t("receipts.empty.message")}
      >
        <PillButton
          label={t("receipts.empty.action")}
          onPress={() => navigation.navigate("Home")}
        />
      </EmptyView>
    </FirstSyncGate>
  );

  return (
    <Screen
      section="receipts"
      title={t("common.tabs.receipts")}
      subtitle={describeBalanceTotals(balances, t)}
      isScrollable={false}
    >
      <CardList
        rows={groups}
        keyExtractor={([request]) => request.id}
        renderRow={(requests) => <ReceiptGroupRow requests={requests} />}
        onEndReached={hasOlderReceipts && !paging.error ? paging.runAction : undefined}
        ListHeaderComponent={groups.length > 0 ? header : null}
        ListFooterComponent={hasOlderReceipts ? pagingStatus : null}
        ListEmptyComponent={emptyView}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, marginBottom: SPACING.sm },
  footer: { marginTop: SPACING.md },
});
