import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import ListPromptCard from "./ListPromptCard";
import ProposalCard from "./ProposalCard";
import RequestStatusBadge from "./RequestStatusBadge";
import { SPACING } from "../../../config/theme";
import useAnnouncement from "../../../hooks/useAnnouncement";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import { selectOwnItems, selectOwnRequest } from "../../../state/runs/selectors";
import { getItemTotals } from "../../../utils/itemTotals";
import { formatCents } from "../../../utils/money";
import { isRunFinished } from "../../../utils/runs";
import Banner from "../../common/Banner";
import Card from "../../common/Card";
import CardSegment from "../../common/CardSegment";
import LiveText from "../../common/LiveText";
import ThemedText from "../../common/ThemedText";
import RunStatusSteps from "../RunStatusSteps";
import RunSummary from "../RunSummary";

function getNoticeKey(run, request, items, acceptsItems) {
  if (request?.status === "declined") {
    return "declined";
  }
  if (isRunFinished(run)) {
    const hasReturnedItems = items.some((item) => run.status === "cancelled" || !item.checked);
    return hasReturnedItems ? "returned" : "finished";
  }
  return acceptsItems ? null : "closed";
}

/** The run's status, any questions from the runner, and the first row of the member's list card. */
export default function OwnListHeader({ run, acceptsItems }) {
  const { t } = useTranslation();
  const { firstName: name } = useUserName(run.runnerId);
  const request = useSelector((state) => selectOwnRequest(state, run.id));
  const items = useSelector((state) => selectOwnItems(state, run.id));
  const { itemCount, checkedCount, totalCents } = getItemTotals(items);
  const noticeKey = getNoticeKey(run, request, items, acceptsItems);
  const notice = noticeKey && t(`shopping.member.notices.${noticeKey}`, { name });

  useAnnouncement(notice);

  return (
    <View style={styles.header}>
      <Card>
        <RunSummary run={run} />
        <RunStatusSteps status={run.status} />
      </Card>
      {notice && <Banner tone="neutral" icon="information-circle-outline" message={notice} />}
      <ProposalCard run={run} />
      {itemCount === 0 && acceptsItems && <ListPromptCard runId={run.id} />}
      {itemCount > 0 && (
        <CardSegment isFirst style={styles.listTitle}>
          <View style={styles.listTitleText}>
            <ThemedText role="heading" variant="bodyBold">
              {t("shopping.member.listTitle")}
            </ThemedText>
            <LiveText variant="caption" color="secondaryText">
              {checkedCount > 0
                ? t(
                    run.status === "done" ? "shopping.member.boughtTotals" : "shopping.cartTotals",
                    {
                      checkedCount,
                      itemCount,
                      total: formatCents(totalCents),
                    },
                  )
                : t("items.count", { count: itemCount })}
            </LiveText>
          </View>
          <RequestStatusBadge request={request} />
        </CardSegment>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  listTitle: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.md },
  listTitleText: { flex: 1 },
});
