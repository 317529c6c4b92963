import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import UnreadCount from "./UnreadCount";
import { SPACING } from "../../config/theme";
import useIsLargeText from "../../hooks/useIsLargeText";
import useShortUserName from "../../hooks/useShortUserName";
import useThreadTitle from "../../hooks/useThreadTitle";
import useTranslation from "../../hooks/useTranslation";
import { selectThreadMessages, selectUnreadCount } from "../../state/chat/selectors";
import { selectUserId } from "../../state/session";
import { formatCalendarDay, formatClockTime, isSameDay } from "../../utils/dates";
import { parseThreadKey } from "../../utils/messages";
import Avatar from "../common/Avatar";
import PendingSyncIcon from "../common/PendingSyncIcon";
import ThemedText from "../common/ThemedText";
import Tile from "../common/Tile";
import Touchable from "../common/Touchable";

const THREAD_ICON_SIZE = 48;
const TILE_BY_THREAD_TYPE = {
  circle: { emoji: ":houses:", tone: "purple" },
  run: { emoji: ":shopping-cart:", tone: "green" },
};

function ThreadRow({ threadKey, currentTime }) {
  const navigation = useNavigation();
  const { t, language } = useTranslation();
  const isLargeText = useIsLargeText();
  const title = useThreadTitle(threadKey);
  const userId = useSelector(selectUserId);
  const message = useSelector((state) => selectThreadMessages(state, threadKey).at(-1));
  const unreadCount = useSelector((state) => selectUnreadCount(state, threadKey));
  const senderName = useShortUserName(message.senderId);

  const thread = parseThreadKey(threadKey);
  const tile = TILE_BY_THREAD_TYPE[thread.threadType];
  const isOwn = message.senderId === userId;
  const preview = tile || isOwn ? `${senderName}: ${message.body}` : message.body;
  const time = isSameDay(message.sentAt, currentTime)
    ? formatClockTime(message.sentAt, language)
    : formatCalendarDay(message.sentAt, language, currentTime);
  const isUnread = unreadCount > 0;
  const name = isUnread ? t("chat.inbox.unread", { title, count: unreadCount }) : title;
  const icon = tile ? (
    <Tile {...tile} size={THREAD_ICON_SIZE} />
  ) : (
    <Avatar name={title} size={THREAD_ICON_SIZE} />
  );

  return (
    <Touchable
      aria-label={`${name}. ${time}. ${preview}`}
      onPress={() => navigation.navigate("MessageThread", thread)}
      style={styles.row}
    >
      {!isLargeText && icon}
      <View style={styles.fill}>
        <View style={[styles.line, styles.titleLine]}>
          <ThemedText variant="bodyBold" numberOfLines={2} style={styles.fill}>
            {title}
          </ThemedText>
          <ThemedText
            variant="caption"
            color={isUnread ? "accent" : "secondaryText"}
            maxFontSizeMultiplier={1.3}
          >
            {time}
          </ThemedText>
        </View>
        <View style={styles.line}>
          <ThemedText
            variant="label"
            color={isUnread ? "text" : "secondaryText"}
            numberOfLines={2}
            style={styles.fill}
          >
            {preview}
          </ThemedText>
          {message.pendingSync && <PendingSyncIcon />}
          {isUnread && <UnreadCount count={unreadCount} />}
        </View>
      </View>
    </Touchable>
  );
}

export default memo(ThreadRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  titleLine: { alignItems: "baseline" },
  fill: { flex: 1 },
});
