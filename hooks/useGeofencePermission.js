import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../contexts/ServicesContext";
import {
  requestGeofencePermissions,
  selectCanRequestPermission,
  selectLocationPermission,
} from "../state/location/permission";

/**
 * `startRequest` shows the explanation, for which `sheetProps` go to LocationPermissionSheet.
 * Confirming it shows the system's prompts, or opens Settings once the system no longer asks.
 */
export default function useGeofencePermission() {
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { status } = useSelector(selectLocationPermission);
  const canRequest = useSelector(selectCanRequestPermission);
  const [isVisible, setIsVisible] = useState(false);

  function handleConfirm() {
    setIsVisible(false);
    if (canRequest) {
      dispatch(requestGeofencePermissions());
    } else {
      linking.openSettings();
    }
  }

  return {
    status,
    canRequest,
    startRequest: () => setIsVisible(true),
    sheetProps: {
      isVisible,
      opensSettings: !canRequest,
      onConfirm: handleConfirm,
      onClose: () => setIsVisible(false),
    },
  };
}
