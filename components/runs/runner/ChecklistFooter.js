import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import { SPACING } from "../../../config/theme";
import useIsArrivalStatusFixed from "../../../hooks/useIsArrivalStatusFixed";
import useTranslation from "../../../hooks/useTranslation";
import { updateRun } from "../../../state/runs/mutations";
import MatchingPins from "../../board/MatchingPins";
import Banner from "../../common/Banner";
import Card from "../../common/Card";
import ListRow from "../../common/ListRow";
import PillButton from "../../common/PillButton";
import Tile from "../../common/Tile";
import ArrivalStatus from "../../location/ArrivalStatus";
import RunStoreMap from "../../stores/RunStoreMap";

/** Everything whose height changes during a run sits here, where it cannot shift the rows. */
export default function ChecklistFooter({ run, needsSorting, onSort, onAddForMember }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isArrivalStatusFixed = useIsArrivalStatusFixed(run);

  return (
    <View style={styles.footer}>
      {needsSorting && (
        <PillButton
          isCompact
          variant="secondary"
          icon="swap-vertical"
          label={t("shopping.checklist.sort")}
          onPress={onSort}
        />
      )}
      {!run.acceptsRequests && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={t("shopping.checklist.closed")}
          actionLabel={t("shopping.checklist.reopen")}
          onAction={() => dispatch(updateRun({ id: run.id, acceptsRequests: true }))}
        />
      )}
      {!isArrivalStatusFixed && <ArrivalStatus runId={run.id} />}
      <Card hasRows>
        <ListRow
          leading={<Tile icon="add" />}
          title={t("shopping.checklist.addOwn")}
          onPress={() => navigation.navigate("AddItems", { runId: run.id })}
        />
        <ListRow
          leading={<Tile icon="call-outline" />}
          title={t("shopping.checklist.addForMember")}
          onPress={onAddForMember}
        />
      </Card>
      <MatchingPins runId={run.id} />
      {run.status !== "shopping" && <RunStoreMap runId={run.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, marginTop: SPACING.md },
});
