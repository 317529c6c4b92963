import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSelector } from "react-redux";

import { BUDDY_BACKGROUND_COLOR, BUDDY_EMOJI_BY_ID } from "../../config/buddies";
import { RADIUS } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import useMediaFile from "../../hooks/useMediaFile";
import { selectBuddy } from "../../state/media/buddy";
import { selectIsForeground } from "../../state/sync/connection";
import Emoji from "../common/Emoji";

function BuddyMedia({ buddy, size, isPlaying }) {
  const { VideoPlayer } = useServices();
  // The server makes a video's still frame, so a pending upload has none yet.
  const fileKind = isPlaying || buddy.status === "pending" ? buddy.kind : "photo";
  const { uri } = useMediaFile(buddy.id, fileKind);
  const isMotionReduced = useReducedMotion();
  // The system pauses a video in the background and does not resume it.
  const isForeground = useSelector(selectIsForeground);
  const style = { width: size, height: size };

  if (!uri) {
    return <Emoji shortcode=":camera:" size={size * 0.5} />;
  }
  if (fileKind === "photo") {
    return <Image source={{ uri }} cachePolicy="memory" style={style} />;
  }
  return (
    <VideoPlayer
      uri={uri}
      isPlaying={isPlaying && isForeground && !isMotionReduced}
      style={style}
    />
  );
}

/** A round image of `buddy`, by default the user's own. A video plays only with `isPlaying`. */
export default function BuddyAvatar({ buddy, size, isPlaying = false }) {
  const shownBuddy = useSelector((state) => buddy ?? selectBuddy(state));

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {shownBuddy.kind === "builtin" ? (
        <Emoji shortcode={BUDDY_EMOJI_BY_ID[shownBuddy.id]} size={size * 0.68} />
      ) : (
        <BuddyMedia buddy={shownBuddy} size={size} isPlaying={isPlaying} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.pill,
    backgroundColor: BUDDY_BACKGROUND_COLOR,
  },
});
