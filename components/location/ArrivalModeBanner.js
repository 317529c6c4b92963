import { useSelector } from "react-redux";

import LocationPermissionSheet from "./LocationPermissionSheet";
import useGeofencePermission from "../../hooks/useGeofencePermission";
import useTranslation from "../../hooks/useTranslation";
import { selectHasKnownBranch } from "../../state/location/regions";
import Banner from "../common/Banner";

/** Offers automatic arrival, confirms that it is on, or says why arrival is manual. */
export default function ArrivalModeBanner({ chainName }) {
  const { t } = useTranslation();
  const { status, canRequest, startRequest, sheetProps } = useGeofencePermission();
  const hasKnownBranch = useSelector(selectHasKnownBranch);

  function getBannerProps() {
    if (status === "granted" && hasKnownBranch) {
      const message = t("location.automatic", { store: chainName });
      return { tone: "green", icon: "navigate-outline", message };
    }
    if (status === "granted") {
      return { tone: "neutral", message: t("location.unknownStore", { store: chainName }) };
    }
    // Go Live asks only for foreground location, so "foregroundOnly" alone is not a denial.
    const isOffer = canRequest && status !== "denied";
    return {
      tone: isOffer ? "amber" : "neutral",
      message: t(isOffer ? "location.offer" : `location.manualReasons.${status}`),
      actionLabel: t(isOffer ? "location.turnOn" : "location.change"),
      onAction: startRequest,
    };
  }

  if (status === null) {
    return null;
  }
  return (
    <>
      <Banner icon="location-outline" {...getBannerProps()} />
      <LocationPermissionSheet {...sheetProps} />
    </>
  );
}
