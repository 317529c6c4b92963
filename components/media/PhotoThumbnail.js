import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import PhotoViewer from "./PhotoViewer";
import { MIN_TARGET_SIZE, RADIUS } from "../../config/theme";
import { useTheme } from "../../contexts/ThemeContext";
import useMediaFile from "../../hooks/useMediaFile";
import useTranslation from "../../hooks/useTranslation";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** A small photo that a tap enlarges. `label` names what it shows, such as the item's text. */
export default function PhotoThumbnail({ photoId, label, size = MIN_TARGET_SIZE }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { uri, hasDownloadFailed, retryDownload } = useMediaFile(photoId, "photo");
  const [isEnlarged, setIsEnlarged] = useState(false);
  const photoLabel = label ? t("media.photoOf", { label }) : t("media.photo");
  const frameStyle = {
    width: size,
    height: size,
    backgroundColor: colors.muted,
    borderColor: colors.border,
  };

  return (
    <>
      <Touchable
        aria-label={hasDownloadFailed ? t("media.retryPhoto") : photoLabel}
        aria-busy={!uri && !hasDownloadFailed}
        accessibilityHint={uri ? t("media.enlargeHint") : undefined}
        onPress={uri ? () => setIsEnlarged(true) : retryDownload}
        style={[styles.frame, frameStyle]}
      >
        {uri && <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />}
        {hasDownloadFailed && <Icon name="cloud-offline-outline" color="secondaryText" />}
        {!uri && !hasDownloadFailed && <ActivityIndicator color={colors.secondaryText} />}
      </Touchable>
      {isEnlarged && uri && (
        <PhotoViewer
          uri={uri}
          title={label ?? t("media.photo")}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
});
