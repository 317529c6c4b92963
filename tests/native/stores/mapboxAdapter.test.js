import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { fireEvent, render, screen } from "@testing-library/react-native";

import StoreMap from "../../../services/StoreMap";

jest.mock("../../../config/environment", () => ({ MAPBOX_ACCESS_TOKEN: "pk.test" }));
jest.mock("@rnmapbox/maps", () => ({
  Camera: "Camera",
  MapView: "MapView",
  StyleURL: {},
  setAccessToken: jest.fn(async (token) => token),
  setTelemetryEnabled: jest.fn(),
}));

function renderMap(props) {
  render(
    <StoreMap label="Map" center={{ lat: 39, lon: -89 }} onLoadError={jest.fn()} {...props} />,
  );
  return screen.findByLabelText("Map");
}

test("sets the token and turns telemetry off before it shows a map", async () => {
  await renderMap();

  expect(setAccessToken).toHaveBeenCalledWith("pk.test");
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test("converts a pressed GeoJSON point to a position", async () => {
  const onPress = jest.fn();

  fireEvent.press(await renderMap({ onPress }), { geometry: { coordinates: [-89.6, 39.7] } });

  expect(onPress).toHaveBeenCalledWith({ lat: 39.7, lon: -89.6 });
});
