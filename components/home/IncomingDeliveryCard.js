import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import RunCard from "./RunCard";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectRunById } from "../../state/runs/selectors";
import PillButton from "../common/PillButton";

export default function IncomingDeliveryCard({ request }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const run = useSelector((state) => selectRunById(state, request.runId));
  const { firstName } = useUserName(run.runnerId);

  return (
    <RunCard
      run={run}
      caption={t("home.incomingDelivery", { name: firstName })}
      action={
        <PillButton
          isCompact
          variant="secondary"
          label={t("receipts.title")}
          onPress={() => navigation.navigate("Receipt", { requestId: request.id })}
        />
      }
    />
  );
}
