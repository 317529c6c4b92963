import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import FriendDetails from "../components/circles/FriendDetails";
import EmptyView from "../components/common/EmptyView";
import FirstSyncGate from "../components/common/FirstSyncGate";
import IconButton from "../components/common/IconButton";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import UserAvatar from "../components/common/UserAvatar";
import FriendFavourites from "../components/favourites/FriendFavourites";
import ModerationCard from "../components/moderation/ModerationCard";
import OnMeSwitch from "../components/settlements/OnMeSwitch";
import { SPACING } from "../config/theme";
import { useTheme } from "../contexts/ThemeContext";
import useIsCompactLayout from "../hooks/useIsCompactLayout";
import useTranslation from "../hooks/useTranslation";
import useUserName from "../hooks/useUserName";
import {
  selectIsBlocked,
  selectIsFriend,
  selectSharedCircleNames,
} from "../state/circles/selectors";
import { selectEntity } from "../state/sync/selectors";

export default function FriendProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { displayName, firstName: name } = useUserName(userId);
  const isFriend = useSelector((state) => selectIsFriend(state, userId));
  const isBlocked = useSelector((state) => selectIsBlocked(state, userId));
  const isKnown = useSelector((state) =>
    Boolean(selectEntity(state, "users", userId)?.displayName),
  );
  const circleNames = useSelector((state) => selectSharedCircleNames(state, userId));

  function openDirectThread() {
    navigation.navigate("MessageThread", { threadType: "direct", threadId: userId });
  }

  return (
    <Screen
      section="circles"
      title={displayName}
      subtitle={circleNames}
      isRefreshable
      headerContent={
        isFriend &&
        !isCompact && (
          <UserAvatar
            userId={userId}
            size={72}
            style={[styles.avatar, { borderColor: colors.onSolid }]}
          />
        )
      }
      headerAction={
        isFriend && (
          <IconButton
            icon="chatbubble-outline"
            color="onSolid"
            label={t("circles.friend.message", { name })}
            onPress={openDirectThread}
          />
        )
      }
      footer={
        isFriend && (
          <PillButton
            icon="gift"
            label={t("surprises.title", { name })}
            onPress={() => navigation.navigate("Surprise", { userId })}
          />
        )
      }
    >
      {isFriend ? (
        <>
          <FriendFavourites userId={userId} />
          <OnMeSwitch userId={userId} />
          <FriendDetails userId={userId} />
        </>
      ) : (
        <FirstSyncGate>
          <EmptyView
            emoji=":locked:"
            satellites={[":receipt:", ":house-with-garden:", ":speech-balloon:"]}
            illustrationSize={180}
            title={
              isBlocked
                ? t("moderation.blocked.profileTitle", { name })
                : t("circles.friend.restrictedTitle")
            }
            message={t("circles.friend.restrictedMessage")}
          />
        </FirstSyncGate>
      )}
      {isKnown && <ModerationCard userId={userId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: "center", marginTop: SPACING.sm, marginBottom: SPACING.xs, borderWidth: 3 },
});
