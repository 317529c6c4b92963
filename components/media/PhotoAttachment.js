import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import PhotoThumbnail from "./PhotoThumbnail";
import { SPACING } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { selectMediaFile } from "../../state/media/files";
import { pickMedia } from "../../state/media/picking";
import ButtonRow from "../common/ButtonRow";
import ErrorBanner from "../common/ErrorBanner";
import IconButton from "../common/IconButton";
import PendingSyncIcon from "../common/PendingSyncIcon";
import PillButton from "../common/PillButton";
import ThemedText from "../common/ThemedText";

const ICON_BY_SOURCE = { camera: "camera-outline", library: "image-outline" };

/** A photo field. `onChange(photoId | null)` fires at once; the upload follows in the background. */
export default function PhotoAttachment({ photoId, label, onChange }) {
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { t, translateError } = useTranslation();
  const file = useSelector((state) => selectMediaFile(state, { id: photoId, kind: "photo" }));
  const isPending = file?.status === "pending";

  const { runAction, isRunning, error, errorMessage } = useAsyncAction(async (source) => {
    const pickedId = await dispatch(pickMedia({ kind: "photo", source }));
    if (pickedId) {
      onChange(pickedId);
    }
  });

  if (photoId) {
    return (
      <View style={styles.attachment}>
        <PhotoThumbnail photoId={photoId} label={label} size={64} />
        <ThemedText
          variant="label"
          color={file?.error ? "danger" : "secondaryText"}
          style={styles.status}
        >
          {file?.error
            ? translateError(file.error)
            : t(isPending ? "media.photoPending" : "media.photoAdded")}
        </ThemedText>
        {isPending && <PendingSyncIcon />}
        <IconButton
          icon="trash-outline"
          label={t("media.removePhoto")}
          onPress={() => onChange(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.picker}>
      <ButtonRow>
        {Object.entries(ICON_BY_SOURCE).map(([source, icon]) => (
          <PillButton
            key={source}
            label={t(`media.sources.${source}`)}
            icon={icon}
            variant="secondary"
            isCompact
            disabled={isRunning}
            onPress={() => runAction(source)}
            fillsRow
          />
        ))}
      </ButtonRow>
      <ErrorBanner
        message={errorMessage}
        actionLabel={t("common.openSettings")}
        onAction={error?.code === "cameraDenied" ? linking.openSettings : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  status: { flex: 1 },
  picker: { gap: SPACING.sm },
});
