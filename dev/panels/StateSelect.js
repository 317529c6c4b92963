import useServiceState from "./useServiceState";

/** A drop-down that sets the field `name` in the observable state of the fake `service`. */
export default function StateSelect({ label, service, name, options }) {
  const state = useServiceState(service);

  return (
    <label>
      {label}{" "}
      <select
        value={state[name]}
        onChange={(event) => service.setState({ [name]: event.target.value })}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
