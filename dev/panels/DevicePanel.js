import StateSelect from "./StateSelect";
import useServiceState from "./useServiceState";

export default function DevicePanel({ device }) {
  const { system, linking } = device.services;
  const { sharedTexts, clipboardText } = useServiceState(system);
  const { openedUrls } = useServiceState(linking);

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
