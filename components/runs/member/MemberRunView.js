import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import OwnItemList from "./OwnItemList";
import useCanAddItems from "../../../hooks/useCanAddItems";
import useTranslation from "../../../hooks/useTranslation";
import useUserName from "../../../hooks/useUserName";
import { selectOwnItems, selectOwnRequest } from "../../../state/runs/selectors";
import PillButton from "../../common/PillButton";
import RunFrame from "../RunFrame";

export default function MemberRunView({ run }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const request = useSelector((state) => selectOwnRequest(state, run.id));
  const hasItems = useSelector((state) => selectOwnItems(state, run.id).length > 0);
  const { firstName } = useUserName(run.runnerId);
  const acceptsItems = useCanAddItems(run);

  function renderAction() {
    if (acceptsItems) {
      return (
        <PillButton
          icon="add"
          label={t(hasItems ? "shopping.member.addMore" : "shopping.member.addList")}
          onPress={() => navigation.navigate("AddItems", { runId: run.id })}
        />
      );
    }
    if (request?.completedAt) {
      return (
        <PillButton
          icon="receipt-outline"
          label={t("shopping.member.viewReceipt")}
          onPress={() => navigation.navigate("Receipt", { requestId: request.id })}
        />
      );
    }
    return null;
  }

  return (
    <RunFrame
      run={run}
      subtitle={t("shopping.member.subtitle", { name: firstName })}
      footer={renderAction()}
    >
      <OwnItemList run={run} acceptsItems={acceptsItems} />
    </RunFrame>
  );
}
