import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useDispatch, useSelector } from "react-redux";

import Banner from "./Banner";
import ErrorBanner from "./ErrorBanner";
import { SPACING } from "../../config/theme";
import useAnnouncement from "../../hooks/useAnnouncement";
import useTranslation from "../../hooks/useTranslation";
import { selectUnsentChangeCount } from "../../state/account/selectors";
import { selectIsSignedIn } from "../../state/session";
import { selectIsOffline } from "../../state/sync/connection";
import { failedMutationsRetried } from "../../state/sync/queue";
import { selectFailedMutationCount, selectHasSnapshot } from "../../state/sync/selectors";

const selectHasOfflineChanges = (state) =>
  selectIsOffline(state) && selectUnsentChangeCount(state) > 0;

/** Rendered below the content, so that losing the connection causes no layout shift. */
export default function SyncStatusBanner() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOffline = useSelector(selectIsOffline);
  const hasOfflineChanges = useSelector(selectHasOfflineChanges);
  const hasSnapshot = useSelector(selectHasSnapshot);
  const failedCount = useSelector(selectFailedMutationCount);
  // On a small device, the keyboard and this banner together would hide the content.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const failureMessage =
    isSignedIn && failedCount > 0 && t("common.sync.failed", { count: failedCount });
  const offlineMessage =
    isSignedIn &&
    isOffline &&
    (hasSnapshot || hasOfflineChanges) &&
    t(hasOfflineChanges ? "common.sync.offlinePending" : "common.sync.offline");

  useAnnouncement(offlineMessage);

  return (
    <>
      <ErrorBanner
        message={failureMessage}
        actionLabel={t("common.retry")}
        onAction={() => dispatch(failedMutationsRetried())}
        style={styles.banner}
      />
      {offlineMessage && !failureMessage && !isKeyboardVisible && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={offlineMessage}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
