import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";

import StorePin from "./StorePin";
import { RADIUS } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import useAsyncAction from "../../hooks/useAsyncAction";
import useTranslation from "../../hooks/useTranslation";
import { requestPrecisePosition } from "../../state/location/positions";
import { roundPosition } from "../../utils/coordinates";
import Banner from "../common/Banner";
import ErrorBanner from "../common/ErrorBanner";
import LiveText from "../common/LiveText";
import PillButton from "../common/PillButton";

const COUNTRY_CAMERA = { center: { lat: 39.82, lon: -98.58 }, zoomLevel: 2 };
const TOWN_ZOOM_LEVEL = 12.5;
const BLOCK_ZOOM_LEVEL = 15;

function getInitialCamera(savedPosition, devicePosition) {
  if (savedPosition) {
    return { center: savedPosition, zoomLevel: BLOCK_ZOOM_LEVEL };
  }
  // The centre is rounded because tile requests reveal it to Mapbox.
  return devicePosition
    ? { center: roundPosition(devicePosition), zoomLevel: TOWN_ZOOM_LEVEL }
    : COUNTRY_CAMERA;
}

/** Sets a store's new position, `value`, by a tap on the map or from the device's position. */
export default function PositionPicker({ savedPosition, devicePosition, value, onChange }) {
  const dispatch = useDispatch();
  const { StoreMap, linking } = useServices();
  const { isDark } = useTheme();
  const { t } = useTranslation();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const locating = useAsyncAction(async () => onChange(await dispatch(requestPrecisePosition())));
  const hasMap = Boolean(StoreMap) && !hasMapFailed;
  const instructionKey = hasMap ? "goLive.map.placementHint" : "goLive.map.noMapHint";

  function handleMapPress(position) {
    locating.clearError();
    onChange(position);
  }

  return (
    <>
      {hasMap && (
        <View style={styles.map}>
          <StoreMap
            {...getInitialCamera(savedPosition, devicePosition)}
            label={t("goLive.map.placementLabel")}
            isDark={isDark}
            markerPosition={value ?? savedPosition}
            marker={<StorePin category="other" />}
            onPress={handleMapPress}
            onLoadError={() => setHasMapFailed(true)}
          />
        </View>
      )}
      {hasMapFailed && (
        <Banner
          tone="neutral"
          icon="map-outline"
          message={t("goLive.map.unavailable")}
          actionLabel={t("common.retry")}
          onAction={() => setHasMapFailed(false)}
        />
      )}
      <LiveText variant="caption" color="secondaryText">
        {t(value ? "goLive.map.placedHint" : instructionKey)}
      </LiveText>
      <ErrorBanner
        message={locating.error && t("goLive.map.positionUnavailable")}
        actionLabel={t("common.openSettings")}
        onAction={() => linking.openSettings()}
      />
      <PillButton
        isCompact
        variant="secondary"
        icon={value ? "arrow-undo-outline" : "locate-outline"}
        label={t(value ? "common.undo" : "goLive.map.useDevicePosition")}
        isLoading={locating.isRunning}
        onPress={value ? () => onChange(null) : locating.runAction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: RADIUS.tile, overflow: "hidden" },
});
