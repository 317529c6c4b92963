import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import StateSelect from "./StateSelect";
import useServiceState from "./useServiceState";
import { getStores } from "../../api/stores";
import { selectIsSignedIn } from "../../state/session";
import { TOWN_CENTER } from "../fakes/location";

const PROMPT_ANSWERS = ["granted", "foregroundOnly", "approximate", "denied"];

export default function LocationPanel({ device }) {
  const { location, system } = device.services;
  const { regions } = useServiceState(location);
  const { isForeground, network } = useServiceState(system);
  const isSignedIn = useSelector(selectIsSignedIn);
  const [branches, setBranches] = useState([]);

  useEffect(() => {
    if (isSignedIn && network === "online") {
      device
        .sendRequest(getStores({ position: TOWN_CENTER }))
        .then(({ stores }) => setBranches(stores))
        .catch(() => setBranches([]));
    }
  }, [device, isSignedIn, network]);

  function handleMove(event) {
    const { lat, lon } = branches.find(({ id }) => id === event.target.value) ?? TOWN_CENTER;
    location.moveDevice({ lat, lon });
  }

  return (
    <section>
      <h2>Location</h2>
      <StateSelect
        label="Permission"
        service={location}
        name="permission"
        onChange={device.simulateSettingsVisit}
        options={["undetermined", ...PROMPT_ANSWERS, "servicesOff"]}
      />
      <StateSelect
        label="Answer to the prompt"
        service={location}
        name="promptResult"
        options={PROMPT_ANSWERS}
      />
      <label>
        Position{" "}
        <select onChange={handleMove}>
          <option>Town center</option>
          {branches.map(({ id, chainName, branchName }) => (
            <option key={id} value={id}>
              {chainName}, {branchName}
            </option>
          ))}
        </select>
      </label>
      <label>
        App is in the background{" "}
        <input
          type="checkbox"
          checked={!isForeground}
          onChange={(event) => system.setState({ isForeground: !event.target.checked })}
        />
      </label>
      <div>Monitored regions: {regions.length}</div>
    </section>
  );
}
