import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { SPACING } from "../../config/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import useTranslation from "../../hooks/useTranslation";
import { selectCirclePins } from "../../state/board/selectors";
import { selectUnreadCount } from "../../state/chat/selectors";
import { selectIsCircleMuted, selectMemberIds } from "../../state/circles/selectors";
import { getThreadKey } from "../../utils/messages";
import AvatarStack from "../common/AvatarStack";
import Badge from "../common/Badge";
import Card from "../common/Card";
import Icon from "../common/Icon";
import PendingSyncIcon from "../common/PendingSyncIcon";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

function CircleCard({ circle }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const memberIds = useSelector((state) => selectMemberIds(state, circle.id));
  const isMuted = useSelector((state) => selectIsCircleMuted(state, circle.id));
  const pinCount = useSelector((state) => selectCirclePins(state, circle.id).length);
  const threadKey = getThreadKey({ threadType: "circle", threadId: circle.id });
  const unreadCount = useSelector((state) => selectUnreadCount(state, threadKey));
  const memberCountText = t("circles.memberCount", { count: memberIds.length });
  const badges = [
    unreadCount > 0 && {
      icon: "chatbubble",
      label: t("circles.list.unread", { count: unreadCount }),
    },
    pinCount > 0 && {
      icon: "clipboard",
      tone: "amber",
      label: t("circles.list.pins", { count: pinCount }),
    },
  ].filter(Boolean);

  function handlePress() {
    navigation.navigate("Circle", { circleId: circle.id, tab: unreadCount > 0 ? "chat" : "board" });
  }

  return (
    <Touchable onPress={handlePress}>
      <Card>
        <View style={styles.summary}>
          <View style={styles.titles}>
            <ThemedText variant="heading">{circle.name}</ThemedText>
            <ThemedText variant="label" color="secondaryText">
              {isMuted ? `${memberCountText} · ${t("circles.list.muted")}` : memberCountText}
            </ThemedText>
          </View>
          {memberIds.length > 1 && !isLargeText && <AvatarStack userIds={memberIds} />}
          {circle.pendingSync ? (
            <PendingSyncIcon />
          ) : (
            <Icon name="chevron-forward" color="secondaryText" />
          )}
        </View>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.icon} {...badge} />
            ))}
          </View>
        )}
      </Card>
    </Touchable>
  );
}

export default memo(CircleCard);

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginRight: -SPACING.xs,
  },
  titles: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
