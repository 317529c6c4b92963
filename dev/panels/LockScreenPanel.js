import { useFonts } from "expo-font";

import useServiceState from "./useServiceState";
import LiveActivityCard from "../../components/buddy/LiveActivityCard";
import { FONT_ASSETS } from "../../config/fonts";
import { ACTIVE_RUN_URL } from "../../config/liveActivity";
import { ServicesContext } from "../../contexts/ServicesContext";
import { ThemeProvider } from "../../contexts/ThemeContext";

export default function LockScreenPanel({ device }) {
  const { liveActivity, linking } = device.services;
  const { props } = useServiceState(liveActivity);
  useFonts(FONT_ASSETS);

  return (
    <section>
      <h2>Lock Screen</h2>
      {props ? (
        <ServicesContext value={device.services}>
          <ThemeProvider>
            <LiveActivityCard {...props} />
          </ThemeProvider>
          <button onClick={() => linking.simulateIncomingUrl(ACTIVE_RUN_URL)}>Tap</button>
        </ServicesContext>
      ) : (
        <div>Go live to start a Live Activity.</div>
      )}
    </section>
  );
}
