import { useState } from "react";
import { StyleSheet, View } from "react-native";

import StorePin from "./StorePin";
import { RADIUS } from "../../config/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../contexts/ThemeContext";
import useTranslation from "../../hooks/useTranslation";
import { roundPosition } from "../../utils/coordinates";
import Banner from "../common/Banner";
import LiveText from "../common/LiveText";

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

/** Sets `value` by a tap on the map. It is sent to friends, so it is never the device's position. */
export default function PositionPicker({ savedPosition, devicePosition, value, onChange }) {
  const { StoreMap } = useServices();
  const { isDark } = useTheme();
  const { t } = useTranslation();
  const [hasMapFailed, setHasMapFailed] = useState(false);

  if (!StoreMap || hasMapFailed) {
    return (
      <Banner
        tone="neutral"
        icon="map-outline"
        message={t("goLive.map.unavailable")}
        actionLabel={t("common.retry")}
        onAction={hasMapFailed && (() => setHasMapFailed(false))}
      />
    );
  }
  return (
    <>
      <View style={styles.map}>
        <StoreMap
          {...getInitialCamera(savedPosition, devicePosition)}
          label={t("goLive.map.placementLabel")}
          isDark={isDark}
          markerPosition={value ?? savedPosition}
          marker={<StorePin category="other" />}
          onPress={onChange}
          onLoadError={() => setHasMapFailed(true)}
        />
      </View>
      <LiveText variant="caption" color="secondaryText">
        {t(value ? "goLive.map.placedHint" : "goLive.map.placementHint")}
      </LiveText>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: RADIUS.tile, overflow: "hidden" },
});
