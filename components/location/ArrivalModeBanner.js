import { useSelector } from "react-redux";

import LocationPermissionSheet from "./LocationPermissionSheet";
import useGeofencePermission from "../../hooks/useGeofencePermission";
import useTranslation from "../../hooks/useTranslation";
import { selectRunRegions } from "../../state/location/regions";
import Banner from "../common/Banner";

/** Says that arrival is automatic, or why it is manual and how to change that. */
export default function ArrivalModeBanner({ chainName }) {
  const { t } = useTranslation();
  const { status, startRequest, sheetProps } = useGeofencePermission();
  const hasKnownBranch = useSelector((state) => selectRunRegions(state).length > 0);

  if (status === null) {
    return null;
  }
  return (
    <>
      {status === "granted" ? (
        <Banner
          icon={hasKnownBranch ? "navigate-outline" : "location-outline"}
          tone={hasKnownBranch ? "green" : "neutral"}
          message={t(hasKnownBranch ? "location.automatic" : "location.unknownStore", {
            store: chainName,
          })}
        />
      ) : (
        <Banner
          icon="location-outline"
          tone={status === "undetermined" ? "amber" : "neutral"}
          message={t(`location.manualReasons.${status}`)}
          actionLabel={t(status === "undetermined" ? "location.turnOn" : "location.change")}
          onAction={startRequest}
        />
      )}
      <LocationPermissionSheet {...sheetProps} />
    </>
  );
}
