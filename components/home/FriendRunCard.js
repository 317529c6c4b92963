import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import RunCard from "./RunCard";
import useCanAddItems from "../../hooks/useCanAddItems";
import useRunTotals from "../../hooks/useRunTotals";
import useTranslation from "../../hooks/useTranslation";
import { selectOwnRequest } from "../../state/runs/selectors";
import { isRequestSeen } from "../../utils/runs";
import PillButton from "../common/PillButton";
import ProposalCard from "../runs/member/ProposalCard";
import TaggedEntriesHint from "../shoppingList/TaggedEntriesHint";

export default function FriendRunCard({ run }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const request = useSelector((state) => selectOwnRequest(state, run.id));
  const totals = useRunTotals(run.id);
  const hasList = Boolean(request) && totals.itemCount > 0;
  const acceptsItems = useCanAddItems(run);

  function getCaption() {
    if (!hasList) {
      return t(acceptsItems ? "home.run.open" : "home.run.closed");
    }
    return isRequestSeen(request)
      ? t("home.run.progress", totals)
      : t("shopping.member.progress.unseen");
  }

  const action =
    acceptsItems && !hasList ? (
      <PillButton
        isCompact
        icon="add"
        label={t("shopping.member.addList")}
        onPress={() => navigation.navigate("AddItems", { runId: run.id })}
      />
    ) : (
      <PillButton
        isCompact
        variant="secondary"
        label={t(hasList ? "home.run.viewList" : "home.run.viewRun")}
        onPress={() => navigation.navigate("Run", { runId: run.id })}
      />
    );

  return (
    <RunCard run={run} prompt={<ProposalCard run={run} />} caption={getCaption()} action={action}>
      {acceptsItems && <TaggedEntriesHint runId={run.id} />}
    </RunCard>
  );
}
