import StateSelect from "./StateSelect";

export default function MediaPanel({ device }) {
  const { media } = device.services;

  async function handleFileChange(event) {
    const [file] = event.target.files;
    const pickerResult = file ? { bytes: new Uint8Array(await file.arrayBuffer()) } : {};
    media.setState({ pickerResult });
  }

  return (
    <section>
      <h2>Photos and videos</h2>
      <StateSelect
        label="Camera permission"
        service={media}
        name="cameraPermission"
        options={["granted", "denied"]}
      />
      <label>
        The picker returns a sample, or <input type="file" onChange={handleFileChange} />
      </label>
    </section>
  );
}
