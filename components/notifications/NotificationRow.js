import { memo } from "react";
import { StyleSheet, View } from "react-native";

import NotificationAvatar from "./NotificationAvatar";
import { SPACING } from "../../config/theme";
import useOpenNotification from "../../hooks/useOpenNotification";
import useTranslation from "../../hooks/useTranslation";
import { formatClockTime } from "../../utils/dates";
import Badge from "../common/Badge";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

function NotificationRow({ notification }) {
  const { t, language } = useTranslation();
  const openNotification = useOpenNotification();
  const { title, body } = notification.translations[language];

  return (
    <Touchable onPress={() => openNotification(notification)} style={styles.row}>
      <NotificationAvatar notification={notification} />
      <View style={styles.text}>
        <ThemedText variant={notification.read ? "body" : "bodyBold"}>{title}</ThemedText>
        <ThemedText variant="label" color="secondaryText">
          {body}
        </ThemedText>
        <View style={styles.footer}>
          <ThemedText variant="caption" color="secondaryText">
            {formatClockTime(notification.createdAt, language)}
          </ThemedText>
          {!notification.read && <Badge label={t("notifications.unread")} tone="amber" />}
        </View>
      </View>
    </Touchable>
  );
}

export default memo(NotificationRow);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.lg, padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginTop: 2 },
});
