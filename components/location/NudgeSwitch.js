import { useDispatch, useSelector } from "react-redux";

import LocationPermissionSheet from "./LocationPermissionSheet";
import useGeofencePermission from "../../hooks/useGeofencePermission";
import useTranslation from "../../hooks/useTranslation";
import { nudgesToggled, selectAreNudgesEnabled } from "../../state/location/nudges";
import SwitchRow from "../common/SwitchRow";
import Tile from "../common/Tile";

export default function NudgeSwitch() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const { status, startRequest, sheetProps } = useGeofencePermission();
  const areNudgesEnabled = useSelector(selectAreNudgesEnabled);
  const hasPermission = status === "granted";

  function handleChange(isEnabled) {
    dispatch(nudgesToggled(isEnabled));
    if (isEnabled && !hasPermission) {
      startRequest();
    }
  }

  return (
    <>
      <SwitchRow
        leading={<Tile icon="location-outline" />}
        title={t("nudges.setting.title")}
        subtitle={t(hasPermission ? "nudges.setting.description" : "nudges.setting.noPermission")}
        value={areNudgesEnabled && hasPermission}
        onValueChange={handleChange}
      />
      <LocationPermissionSheet {...sheetProps} />
    </>
  );
}
