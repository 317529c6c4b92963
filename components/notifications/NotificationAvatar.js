import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Emoji from "../common/Emoji";
import UserAvatar from "../common/UserAvatar";

const EMOJI_BY_TOPIC = {
  runLive: ":shopping-cart:",
  runScheduled: ":spiral-calendar:",
  listAdded: ":memo:",
  delivered: ":shopping-bags:",
  surpriseDelivered: ":wrapped-gift:",
  soldOutQuestion: ":red-question-mark:",
};

/** The sender's avatar, with a badge for the notification's topic. */
export default function NotificationAvatar({ notification }) {
  const { colors } = useTheme();

  return (
    <View>
      <UserAvatar userId={notification.actorId} size={44} />
      <View style={[styles.badge, { backgroundColor: colors.onSolid, borderColor: colors.border }]}>
        <Emoji shortcode={EMOJI_BY_TOPIC[notification.topic] ?? ":bell:"} size={15} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    right: -8,
    bottom: -9,
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
