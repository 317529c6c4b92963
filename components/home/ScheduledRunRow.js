import { useNavigation } from "@react-navigation/native";

import useCurrentTime from "../../hooks/useCurrentTime";
import useRunTotals from "../../hooks/useRunTotals";
import useShortUserName from "../../hooks/useShortUserName";
import useTranslation from "../../hooks/useTranslation";
import { formatRunTiming } from "../../utils/runDescriptions";
import ListRow from "../common/ListRow";
import PendingSyncIcon from "../common/PendingSyncIcon";
import UserAvatar from "../common/UserAvatar";

export default function ScheduledRunRow({ run }) {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const name = useShortUserName(run.runnerId);
  const { itemCount } = useRunTotals(run.id);
  const timing = formatRunTiming(run, language, useCurrentTime());

  return (
    <ListRow
      leading={<UserAvatar userId={run.runnerId} />}
      title={`${name} · ${run.chainName}`}
      subtitle={itemCount > 0 ? `${timing} · ${t("items.count", { count: itemCount })}` : timing}
      trailing={run.pendingSync ? <PendingSyncIcon /> : undefined}
      onPress={() => navigation.navigate("Run", { runId: run.id })}
    />
  );
}
