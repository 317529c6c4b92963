import "./preview.css";

import { registerRootComponent } from "expo";

import App from "../App";
import { restoreDeviceState } from "./appLifecycle";
import createDeviceControls from "./deviceControls";
import createFakeServices from "./fakes";
import deviceTransport from "../services/transport";
import { registerBackgroundTasks } from "../state/runtime";
import fakeViews from "./fakes/views";
import PreviewPage from "./PreviewPage";

const MIN_PREVIEW_PAGE_WIDTH = 700;

const browserStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

function startDevice() {
  const query = new URLSearchParams(window.location.search);
  const transport = { ...deviceTransport, apiUrl: query.get("apiUrl") ?? deviceTransport.apiUrl };
  const services = { ...createFakeServices({ transport, storage: browserStorage }), ...fakeViews };
  services.system.setState({
    languageCode: navigator.language.slice(0, 2),
    network: query.get("network") ?? "online",
  });
  services.linking.setState({ initialUrl: query.get("link") });
  restoreDeviceState(services);
  registerBackgroundTasks(services);
  window.totealong = createDeviceControls(services);
  registerRootComponent(() => <App services={services} />);
}

// A wide window shows the controls, and loads this entry point again in a phone-sized frame.
if (window.innerWidth >= MIN_PREVIEW_PAGE_WIDTH) {
  registerRootComponent(PreviewPage);
} else {
  startDevice();
}
