import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../contexts/ServicesContext";
import { requestGeofencePermissions, selectLocationPermission } from "../state/location/permission";

/**
 * `startRequest` shows the explanation, for which `sheetProps` go to LocationPermissionSheet.
 * Confirming it shows the system's prompts, or opens Settings once the system no longer asks.
 */
export default function useGeofencePermission() {
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { status, canAskAgain } = useSelector(selectLocationPermission);
  const [isVisible, setIsVisible] = useState(false);

  function handleConfirm() {
    setIsVisible(false);
    if (canAskAgain) {
      dispatch(requestGeofencePermissions());
    } else {
      linking.openSettings();
    }
  }

  return {
    status,
    startRequest: () => setIsVisible(true),
    sheetProps: {
      isVisible,
      opensSettings: !canAskAgain,
      onConfirm: handleConfirm,
      onClose: () => setIsVisible(false),
    },
  };
}
