import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import { SPACING } from "../../config/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import useIsCompactLayout from "../../hooks/useIsCompactLayout";
import useIsLargeText from "../../hooks/useIsLargeText";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectCircleById } from "../../state/circles/selectors";
import { selectUserId } from "../../state/session";
import { formatRunTiming, getRunPhase } from "../../utils/runDescriptions";
import { isRunActive, isRunStale } from "../../utils/runs";
import BuddyAvatar from "../buddy/BuddyAvatar";
import Badge from "../common/Badge";
import LiveText from "../common/LiveText";
import PendingSyncIcon from "../common/PendingSyncIcon";
import ThemedText from "../common/ThemedText";
import UserAvatar from "../common/UserAvatar";

/** The runner, store, circles and timing of `run`. */
export default function RunSummary({ run }) {
  const { t, language } = useTranslation();
  const currentTime = useCurrentTime();
  const isFocused = useIsFocused();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  const { firstName } = useUserName(run.runnerId);
  const viewerRole = useSelector(selectUserId) === run.runnerId ? "runner" : "member";
  const circleNames = useSelector(
    (state) => run.circleIds.map((circleId) => selectCircleById(state, circleId)?.name),
    shallowEqual,
  );
  const details = [
    circleNames.filter(Boolean).join(", "),
    formatRunTiming(run, language, currentTime),
  ];
  const isLive = isRunActive(run) && !isRunStale(run, currentTime) && !run.pendingSync;
  const avatar =
    viewerRole === "runner" ? (
      <BuddyAvatar size={48} isPlaying={isFocused} />
    ) : (
      <UserAvatar userId={run.runnerId} size={48} />
    );

  return (
    <View style={styles.row}>
      {!isLargeText && avatar}
      <View style={styles.text}>
        <View style={styles.row}>
          <LiveText variant="bodyBold" style={styles.headline}>
            {t(`shopping.headline.${viewerRole}.${getRunPhase(run)}`, {
              name: firstName,
              store: run.chainName,
            })}
          </LiveText>
          {run.pendingSync && <PendingSyncIcon />}
          {isLive && !isCompact && (
            <Badge tone="red" icon="radio-outline" label={t("shopping.live")} />
          )}
        </View>
        <ThemedText variant="caption" color="secondaryText">
          {details.filter(Boolean).join(isCompact ? "\n" : " · ")}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  headline: { flex: 1 },
  text: { flex: 1, marginLeft: 2 },
});
