import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { selectUnreadCount } from "../../state/chat/selectors";
import { selectIsCircleMuted, selectMemberIds } from "../../state/circles/selectors";
import { getThreadKey } from "../../utils/messages";
import AvatarStack from "../common/AvatarStack";
import Badge from "../common/Badge";
import ListRow from "../common/ListRow";
import PendingSyncIcon from "../common/PendingSyncIcon";

function CircleRow({ circle }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const memberIds = useSelector((state) => selectMemberIds(state, circle.id));
  const isMuted = useSelector((state) => selectIsCircleMuted(state, circle.id));
  const threadKey = getThreadKey({ threadType: "circle", threadId: circle.id });
  const unreadCount = useSelector((state) => selectUnreadCount(state, threadKey));
  const memberCountText = t("circles.memberCount", { count: memberIds.length });

  function renderStatus() {
    if (circle.pendingSync) {
      return <PendingSyncIcon />;
    }
    if (unreadCount > 0) {
      return <Badge label={t("circles.list.unread", { count: unreadCount })} />;
    }
    return undefined;
  }

  function handlePress() {
    navigation.navigate("Circle", { circleId: circle.id, tab: unreadCount > 0 ? "chat" : "board" });
  }

  return (
    <ListRow
      leading={<AvatarStack userIds={memberIds} />}
      title={circle.name}
      subtitle={isMuted ? `${memberCountText} · ${t("circles.list.muted")}` : memberCountText}
      trailing={renderStatus()}
      onPress={handlePress}
    />
  );
}

export default memo(CircleRow);
