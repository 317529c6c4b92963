import { Fragment } from "react";
import { useDispatch, useSelector } from "react-redux";

import Card from "../components/common/Card";
import PendingSyncIcon from "../components/common/PendingSyncIcon";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import SwitchRow from "../components/common/SwitchRow";
import ThemedText from "../components/common/ThemedText";
import Tile from "../components/common/Tile";
import PermissionBanner from "../components/notifications/PermissionBanner";
import useTranslation from "../hooks/useTranslation";
import { updateProfile } from "../state/account/mutations";
import { selectProfile } from "../state/users";

const SETTINGS_BY_GROUP = {
  runs: [
    { field: "pushRunLive", emoji: ":shopping-cart:", tone: "green" },
    { field: "pushListAdded", emoji: ":memo:", tone: "blue" },
    { field: "pushDelivered", emoji: ":shopping-bags:", tone: "teal" },
    { field: "pushListUpdates", emoji: ":bell:", tone: "amber" },
  ],
  extras: [
    { field: "pushChatMessages", emoji: ":speech-balloon:", tone: "purple" },
    { field: "pushScheduledRuns", emoji: ":spiral-calendar:", tone: "berry" },
  ],
};

export default function NotificationSettingsScreen() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const profile = useSelector(selectProfile);

  return (
    <Screen
      section="profile"
      title={t("notifications.title")}
      subtitle={t("notifications.settings.subtitle")}
    >
      <PermissionBanner />
      {Object.entries(SETTINGS_BY_GROUP).map(([group, settings], index) => (
        <Fragment key={group}>
          <SectionHeading
            title={t(`notifications.settings.${group}`)}
            trailing={index === 0 && profile?.pendingSync && <PendingSyncIcon />}
          />
          <Card hasRows>
            {settings.map(({ field, emoji, tone }) => (
              <SwitchRow
                key={field}
                leading={<Tile emoji={emoji} tone={tone} />}
                title={t(`notifications.settings.${field}.title`)}
                subtitle={t(`notifications.settings.${field}.subtitle`)}
                value={Boolean(profile?.[field])}
                onValueChange={(isEnabled) => dispatch(updateProfile({ [field]: isEnabled }))}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      <ThemedText variant="caption" color="secondaryText" align="center">
        {t("notifications.settings.footnote")}
      </ThemedText>
    </Screen>
  );
}
