import StateSelect from "./StateSelect";
import useServiceState from "./useServiceState";

function buildJsonUrl(content) {
  return `data:application/json,${encodeURIComponent(content)}`;
}

export default function DevicePanel({ device }) {
  const { system, linking, fileSharing } = device.services;
  const { sharedTexts, clipboardText } = useServiceState(system);
  const { openedUrls } = useServiceState(linking);
  const { sharedFile } = useServiceState(fileSharing);

  return (
    <section>
      <h2>Device</h2>
      <StateSelect
        label="Network"
        service={system}
        name="network"
        options={["online", "offline", "stalled"]}
      />
      <button onClick={device.restartApp}>Restart the app</button>
      <div>Last shared: {sharedTexts.at(-1)}</div>
      <div>
        Last shared file:{" "}
        {sharedFile && (
          <a href={buildJsonUrl(sharedFile.content)} download={sharedFile.fileName}>
            {sharedFile.fileName}
          </a>
        )}
      </div>
      <div>Clipboard: {clipboardText}</div>
      <div>
        Last opened link:{" "}
        <a href={openedUrls.at(-1)} target="_blank" rel="noreferrer">
          {openedUrls.at(-1)}
        </a>
      </div>
    </section>
  );
}
