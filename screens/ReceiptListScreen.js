import { useDispatch, useSelector } from "react-redux";

import EmptyView from "../components/common/EmptyView";
import ErrorBanner from "../components/common/ErrorBanner";
import FirstSyncGate from "../components/common/FirstSyncGate";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SectionedList from "../components/common/SectionedList";
import SkeletonRows from "../components/common/SkeletonRows";
import buildOutstandingSection from "../components/settlements/buildOutstandingSection";
import ReceiptGroupRow from "../components/settlements/ReceiptGroupRow";
import useAsyncAction from "../hooks/useAsyncAction";
import useTranslation from "../hooks/useTranslation";
import { loadNextReceiptPage } from "../state/settlements/archive";
import {
  selectBalances,
  selectHasOlderReceipts,
  selectReceiptGroups,
  selectUnsettledRuns,
} from "../state/settlements/selectors";
import { describeBalanceTotals } from "../utils/receiptText";

export default function ReceiptListScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const groups = useSelector(selectReceiptGroups);
  const unsettledRuns = useSelector(selectUnsettledRuns);
  const balances = useSelector(selectBalances);
  const hasOlderReceipts = useSelector(selectHasOlderReceipts);
  const paging = useAsyncAction(() => dispatch(loadNextReceiptPage()));

  const sections = [
    buildOutstandingSection({ unsettledRuns, balances }, t),
    {
      title: t("receipts.history"),
      rows: groups.map((requests) => <ReceiptGroupRow key={requests[0].id} requests={requests} />),
    },
  ];
  const pagingStatus = paging.error ? (
    <ErrorBanner
      message={paging.errorMessage}
      actionLabel={t("common.retry")}
      onAction={paging.runAction}
    />
  ) : (
    <SkeletonRows rowCount={2} />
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
      <SectionedList
        sections={sections}
        onEndReached={hasOlderReceipts && !paging.error ? paging.runAction : undefined}
        ListFooterComponent={hasOlderReceipts ? pagingStatus : null}
        ListEmptyComponent={emptyView}
      />
    </Screen>
  );
}
