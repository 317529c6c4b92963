import { useSyncExternalStore } from "react";

import StateSelect from "./StateSelect";

export default function DevicePanel({ device }) {
  const { system, linking } = device.services;
  const { sharedTexts, clipboardText } = useSyncExternalStore(system.subscribe, system.getState);
  const { openedUrls } = useSyncExternalStore(linking.subscribe, linking.getState);

  return (
    <section>
      <h2>Device</h2>
      <StateSelect
        label="Network"
        service={system}
        name="network"
        options={["online", "offline", "stalled"]}
      />
      <div>Last shared: {sharedTexts.at(-1)}</div>
      <div>Clipboard: {clipboardText}</div>
      <div>Last opened link: {openedUrls.at(-1)}</div>
    </section>
  );
}
