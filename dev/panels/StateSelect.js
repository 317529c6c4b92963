import useServiceState from "./useServiceState";

/** A drop-down that sets the field `name` in the observable state of the fake `service`. */
export default function StateSelect({ label, service, name, options, onChange }) {
  const state = useServiceState(service);

  function handleChange(event) {
    service.setState({ [name]: event.target.value });
    onChange?.();
  }

  return (
    <label>
      {label}{" "}
      <select value={state[name]} onChange={handleChange}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
