import { useFonts } from "expo-font";
import { useSyncExternalStore } from "react";
import { Provider } from "react-redux";

import LiveActivityCard from "../../components/buddy/LiveActivityCard";
import { FONT_ASSETS } from "../../config/fonts";
import { ACTIVE_RUN_URL } from "../../config/liveActivity";
import { ServicesContext } from "../../contexts/ServicesContext";
import { ThemeProvider } from "../../contexts/ThemeContext";

export default function LockScreenPanel({ device }) {
  const { liveActivity, linking } = device.services;
  const { props } = useSyncExternalStore(liveActivity.subscribe, liveActivity.getState);
  useFonts(FONT_ASSETS);

  return (
    <section>
      <h2>Lock Screen</h2>
      {props ? (
        <ServicesContext value={device.services}>
          <Provider store={device.store}>
            <ThemeProvider>
              <LiveActivityCard {...props} />
            </ThemeProvider>
          </Provider>
          <button onClick={() => linking.simulateIncomingUrl(ACTIVE_RUN_URL)}>Tap</button>
        </ServicesContext>
      ) : (
        <div>Go live to start a Live Activity.</div>
      )}
    </section>
  );
}
