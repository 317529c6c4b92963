import { useNavigation } from "@react-navigation/native";

import RunCard from "./RunCard";
import useCurrentTime from "../../hooks/useCurrentTime";
import useRunCancellation from "../../hooks/useRunCancellation";
import useRunTotals from "../../hooks/useRunTotals";
import useTranslation from "../../hooks/useTranslation";
import { isRunStale } from "../../utils/runs";
import Banner from "../common/Banner";
import PillButton from "../common/PillButton";
import CancelRunSheet from "../runs/runner/CancelRunSheet";

export default function OwnRunCard({ run }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const totals = useRunTotals(run.id);
  const isStale = isRunStale(run, useCurrentTime());
  const cancellation = useRunCancellation(run.id);

  const staleNotice = (
    <Banner
      icon="hourglass-outline"
      message={t("home.ownRun.stale")}
      actionLabel={t("shopping.cancel.action")}
      onAction={cancellation.requestConfirmation}
    />
  );

  return (
    <RunCard
      run={run}
      prompt={isStale && staleNotice}
      caption={t(totals.itemCount > 0 ? "home.run.progress" : "home.ownRun.noLists", totals)}
      action={
        <PillButton
          isCompact
          icon={isStale ? "bag-check" : "list"}
          label={t(isStale ? "home.ownRun.finish" : "home.ownRun.open")}
          onPress={() => navigation.navigate("Run", { runId: run.id })}
        />
      }
    >
      <CancelRunSheet {...cancellation.sheetProps} />
    </RunCard>
  );
}
