import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import CardSegment from "../components/common/CardSegment";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import IconButton from "../components/common/IconButton";
import Screen from "../components/common/Screen";
import ScreenList from "../components/common/ScreenList";
import SectionHeading from "../components/common/SectionHeading";
import NotificationRow from "../components/notifications/NotificationRow";
import PermissionBanner from "../components/notifications/PermissionBanner";
import { SPACING } from "../config/theme";
import useTranslation from "../hooks/useTranslation";
import { markNotificationsRead } from "../state/notifications/mutations";
import { selectNotifications, selectUnreadNotificationIds } from "../state/notifications/selectors";
import { formatCalendarDay, isSameDay } from "../utils/dates";

function areOnSameDay(notification, neighbor) {
  return Boolean(neighbor) && isSameDay(notification.createdAt, neighbor.createdAt);
}

export default function NotificationListScreen({ navigation }) {
  const dispatch = useDispatch();
  const { t, language } = useTranslation();
  const notifications = useSelector(selectNotifications);
  const unreadIds = useSelector(selectUnreadNotificationIds);

  const markAllRead = useEffectEvent(() => {
    if (unreadIds.length > 0) {
      dispatch(markNotificationsRead({ ids: unreadIds }));
    }
  });

  // Rows keep their "New" badge for as long as the list is open.
  useEffect(() => () => markAllRead(), []);

  function renderRow({ item, index }) {
    const isFirst = !areOnSameDay(item, notifications[index - 1]);
    const isLast = !areOnSameDay(item, notifications[index + 1]);
    return (
      <>
        {isFirst && (
          <SectionHeading title={formatCalendarDay(item.createdAt, language)} style={styles.day} />
        )}
        <CardSegment isFirst={isFirst} isLast={isLast} style={isLast && styles.block}>
          <NotificationRow notification={item} />
        </CardSegment>
      </>
    );
  }

  return (
    <Screen
      section="home"
      title={t("notifications.title")}
      isScrollable={false}
      headerAction={
        <IconButton
          icon="options-outline"
          label={t("notifications.settings.open")}
          color="onSolid"
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      }
    >
      <ScreenList
        data={notifications}
        renderItem={renderRow}
        ListHeaderComponent={<PermissionBanner style={styles.block} />}
        ListEmptyComponent={
          <FirstSyncGate>
            <EmptyView
              emoji=":bell:"
              satellites={[":shopping-cart:", ":memo:", ":shopping-bags:"]}
              title={t("notifications.empty.title")}
              message={t("notifications.empty.message")}
            />
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { marginBottom: SPACING.sm },
  block: { marginBottom: SPACING.md },
});
