import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import EmptyView from "../components/common/EmptyView";
import IconButton from "../components/common/IconButton";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import ScreenList from "../components/common/ScreenList";
import UnavailableScreen from "../components/common/UnavailableScreen";
import DeliverAllButton from "../components/settlements/DeliverAllButton";
import RunAmountsCard from "../components/settlements/RunAmountsCard";
import SettlementCard from "../components/settlements/SettlementCard";
import TaxCard from "../components/settlements/TaxCard";
import PendingSurpriseCard from "../components/surprises/PendingSurpriseCard";
import { SPACING } from "../config/theme";
import useTranslation from "../hooks/useTranslation";
import { selectPendingSurprises } from "../state/runs/selectors";
import {
  selectCompletedRunRequests,
  selectReceiptEntity,
  selectUnsettledRuns,
} from "../state/settlements/selectors";
import { describeDoneRun } from "../utils/receiptText";
import { isRunnerRequest } from "../utils/runs";

export default function SettleScreen({ navigation, route }) {
  const { runId } = route.params;
  const { t, language } = useTranslation();
  const run = useSelector((state) => selectReceiptEntity(state, "runs", runId));
  const requests = useSelector((state) => selectCompletedRunRequests(state, runId));
  const surprises = useSelector(selectPendingSurprises).filter(
    (request) => request.runId === runId,
  );
  const missingPriceCount = useSelector(
    (state) => selectUnsettledRuns(state).find((entry) => entry.runId === runId)?.missingPriceCount,
  );

  if (!run?.doneAt) {
    return <UnavailableScreen entityName="receipt" />;
  }

  const ownRequest = requests.find(isRunnerRequest);
  const memberRequests = requests.filter((request) => request !== ownRequest);
  const openReceipt = ({ id }) => navigation.navigate("Receipt", { requestId: id });

  const emptyView = (
    <EmptyView
      emoji=":shopping-bags:"
      satellites={[":sparkles:", ":house-with-garden:", ":party-popper:"]}
      title={t("settlements.solo.title")}
      message={t("settlements.solo.message")}
    >
      <PillButton label={t("common.done")} onPress={() => navigation.goBack()} />
      {ownRequest && (
        <PillButton
          variant="secondary"
          label={t("receipts.ownItems")}
          onPress={() => openReceipt(ownRequest)}
        />
      )}
    </EmptyView>
  );

  return (
    <Screen
      section="receipts"
      title={t("settlements.title")}
      subtitle={describeDoneRun(run, language)}
      isScrollable={false}
      headerAction={
        memberRequests.length > 0 && (
          <IconButton
            icon="pricetags-outline"
            color="onSolid"
            label={t("settlements.prices.title")}
            onPress={() => navigation.navigate("PriceEntry", { runId })}
          />
        )
      }
      footer={
        missingPriceCount > 0 && (
          <PillButton
            icon="pricetags"
            label={t("settlements.prices.addMissing", { count: missingPriceCount })}
            onPress={() => navigation.navigate("PriceEntry", { runId, unpricedOnly: true })}
          />
        )
      }
    >
      <ScreenList
        data={memberRequests}
        initialNumToRender={6}
        contentContainerStyle={styles.stack}
        renderItem={({ item }) => (
          <SettlementCard request={item} onPressHeader={() => openReceipt(item)} />
        )}
        // Tax comes first, because a paid settlement no longer takes a share of it.
        ListHeaderComponent={memberRequests.length > 0 ? <TaxCard run={run} /> : null}
        ListEmptyComponent={surprises.length === 0 ? emptyView : null}
        ListFooterComponent={
          <View style={styles.stack}>
            <DeliverAllButton requests={memberRequests} />
            {surprises.map((request) => (
              <PendingSurpriseCard key={request.id} request={request} />
            ))}
            {memberRequests.length > 0 && (
              <RunAmountsCard runId={runId} ownRequestId={ownRequest?.id} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
});
