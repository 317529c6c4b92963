import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { MAX_FONT_SCALES, MIN_TARGET_SIZE, SPACING } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectUserId } from "../../state/session";
import { formatCalendarDay, formatClockTime } from "../../utils/dates";
import Avatar from "../common/Avatar";
import Badge from "../common/Badge";
import PendingSyncIcon from "../common/PendingSyncIcon";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

const SENDER_AVATAR_SIZE = 32;

function MessageRow({ message, startsDay, startsGroup, endsGroup, onSelect }) {
  const { colors, tones } = useTheme();
  const { t, language } = useTranslation();
  const isOwn = useSelector(selectUserId) === message.senderId;
  const { displayName } = useUserName(message.senderId);
  const showsSender = !isOwn && message.threadType !== "direct";
  const time = formatClockTime(message.sentAt, language);
  const label = `${isOwn ? t("common.you") : displayName}, ${time}: ${message.body}`;
  const bubbleStyle = isOwn
    ? [styles.ownBubble, { backgroundColor: tones.accent.solid, borderColor: tones.accent.solid }]
    : [styles.receivedBubble, { backgroundColor: colors.surface, borderColor: colors.border }];

  function handleSelect() {
    onSelect({ message, sheet: "actions" });
  }

  return (
    <View style={startsGroup ? styles.groupStart : styles.groupContinuation}>
      {startsDay && (
        <View style={styles.day}>
          <Badge tone="neutral" label={formatCalendarDay(message.sentAt, language)} />
        </View>
      )}
      <View style={[isOwn ? styles.own : styles.received, showsSender && styles.besideAvatar]}>
        {showsSender && startsGroup && (
          <ThemedText
            aria-hidden
            variant="captionBold"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
            style={styles.sender}
          >
            {displayName}
          </ThemedText>
        )}
        <View style={styles.bubbleFrame}>
          {showsSender && endsGroup && (
            <Avatar name={displayName} size={SENDER_AVATAR_SIZE} style={styles.avatar} />
          )}
          <Touchable
            aria-label={label}
            onPress={handleSelect}
            onLongPress={handleSelect}
            style={[styles.bubble, bubbleStyle]}
          >
            <ThemedText color={isOwn ? "onSolid" : "text"}>{message.body}</ThemedText>
          </Touchable>
        </View>
        {(endsGroup || message.pendingSync) && (
          <View style={styles.status}>
            <ThemedText
              aria-hidden
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
            >
              {time}
            </ThemedText>
            {message.pendingSync && <PendingSyncIcon size={15} />}
          </View>
        )}
      </View>
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  groupStart: { paddingTop: SPACING.sm },
  groupContinuation: { paddingTop: 3 },
  day: { alignItems: "center", paddingBottom: SPACING.md },
  own: { alignItems: "flex-end", paddingLeft: 48 },
  received: { alignItems: "flex-start", paddingRight: SPACING.xxl },
  besideAvatar: { paddingLeft: SENDER_AVATAR_SIZE + SPACING.sm },
  sender: { paddingHorizontal: SPACING.xs, paddingBottom: 2 },
  bubbleFrame: { maxWidth: "100%" },
  avatar: { position: "absolute", bottom: 0, left: -SENDER_AVATAR_SIZE - SPACING.sm },
  bubble: {
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 20,
  },
  ownBubble: { borderBottomRightRadius: SPACING.xs },
  receivedBubble: { borderBottomLeftRadius: SPACING.xs },
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingTop: 2,
  },
});
