import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from "@rnmapbox/maps";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";

import { MAPBOX_ACCESS_TOKEN } from "../config/environment";

const MARKER_ANCHOR = { x: 0.5, y: 1 };

let configuration;

function configureMapbox() {
  // On Android, setTelemetryEnabled constructs a map view, which needs the token.
  configuration ??= setAccessToken(MAPBOX_ACCESS_TOKEN).then(() => setTelemetryEnabled(false));
  return configuration;
}

/**
 * Fills its parent. `center` and `zoomLevel` set the initial camera. With `onPress`, which receives
 * `{lat, lon}`, the map can also be panned and zoomed.
 */
function StoreMap({
  label,
  center,
  zoomLevel,
  isDark,
  markerPosition,
  marker,
  onPress,
  onLoadError,
}) {
  const [isConfigured, setIsConfigured] = useState(false);
  const handleConfigurationError = useEffectEvent(onLoadError);
  const isInteractive = Boolean(onPress);

  useEffect(() => {
    configureMapbox().then(
      () => setIsConfigured(true),
      () => handleConfigurationError(),
    );
  }, []);

  function handlePress({ geometry }) {
    const [lon, lat] = geometry.coordinates;
    onPress?.({ lat, lon });
  }

  if (!isConfigured) {
    return null;
  }
  return (
    <MapView
      accessibilityLabel={label}
      style={styles.map}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      // Android cannot clip a SurfaceView to the parent's rounded corners.
      surfaceView={false}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      requestDisallowInterceptTouchEvent={isInteractive}
      onPress={handlePress}
      onMapLoadingError={onLoadError}
    >
      <Camera defaultSettings={{ centerCoordinate: [center.lon, center.lat], zoomLevel }} />
      {markerPosition && (
        <MarkerView coordinate={[markerPosition.lon, markerPosition.lat]} anchor={MARKER_ANCHOR}>
          {marker}
        </MarkerView>
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

/** Null in a build that has no Mapbox token. */
export default MAPBOX_ACCESS_TOKEN ? StoreMap : null;
