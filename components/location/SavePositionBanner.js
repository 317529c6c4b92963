import { useDispatch, useSelector } from "react-redux";

import useAsyncAction from "../../hooks/useAsyncAction";
import useCurrentTime from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import { savedPositionDeleted, selectSavedPosition } from "../../state/location/geofences";
import { selectLocationPermission } from "../../state/location/permission";
import { saveStorePosition } from "../../state/location/positions";
import { selectHasKnownBranch } from "../../state/location/regions";
import { MINUTE_MS } from "../../utils/dates";
import Banner from "../common/Banner";
import ErrorBanner from "../common/ErrorBanner";

// Later than this after arriving, the runner is unlikely to still be at the store.
const OFFER_DURATION_MS = 30 * MINUTE_MS;
const STATUSES_WITH_OFFER = ["undetermined", "foregroundOnly", "granted"];

/** After a manual arrival at a store with no known branch, offers to save the position. */
export default function SavePositionBanner({ run }) {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { status } = useSelector(selectLocationPermission);
  const savedPosition = useSelector((state) => selectSavedPosition(state, run.chainName));
  const hasKnownBranch = useSelector(selectHasKnownBranch);
  const saving = useAsyncAction(() => dispatch(saveStorePosition(run.chainName)));
  const hasJustArrived = currentTime - Date.parse(run.arrivedAt) < OFFER_DURATION_MS;
  const canSave = STATUSES_WITH_OFFER.includes(status);

  if (savedPosition) {
    return (
      <Banner
        icon="checkmark-circle-outline"
        tone="green"
        message={t("location.savedPosition.saved", { store: run.chainName })}
        actionLabel={t("location.savedPosition.delete")}
        onAction={() => dispatch(savedPositionDeleted(savedPosition.id))}
      />
    );
  }
  if (saving.isRunning) {
    return <Banner icon="locate-outline" message={t("location.savedPosition.locating")} />;
  }
  if (saving.error) {
    return (
      <ErrorBanner
        message={t(`location.savedPosition.${canSave ? "noPositionFix" : "noPermission"}`)}
        actionLabel={t("common.retry")}
        onAction={canSave ? saving.runAction : undefined}
      />
    );
  }
  if (hasKnownBranch || !hasJustArrived || !canSave) {
    return null;
  }
  return (
    <Banner
      icon="location-outline"
      message={t("location.savedPosition.offer", { store: run.chainName })}
      actionLabel={t("location.savedPosition.save")}
      onAction={saving.runAction}
    />
  );
}
