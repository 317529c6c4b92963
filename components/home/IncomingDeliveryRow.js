import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectRunById } from "../../state/runs/selectors";
import { describeDoneRun } from "../../utils/receiptText";
import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

export default function IncomingDeliveryRow({ request }) {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const run = useSelector((state) => selectRunById(state, request.runId));
  const { firstName } = useUserName(run.runnerId);

  return (
    <ListRow
      leading={<Tile emoji=":shopping-bags:" tone="amber" />}
      title={t("home.incomingDelivery", { name: firstName })}
      subtitle={describeDoneRun(run, language)}
      onPress={() => navigation.navigate("Receipt", { requestId: request.id })}
    />
  );
}
