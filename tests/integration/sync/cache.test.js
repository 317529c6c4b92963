import { randomUUID } from "node:crypto";

import { createCircle } from "../../../state/circles/mutations";
import { startDevice } from "../../support/devices";

test.each(["offline", "stalled"])(
  "opens on the cached copy when the network is %s",
  async (network) => {
    const device = await startDevice("Ana");
    device.dispatch(createCircle({ id: randomUUID(), name: "Family" }));
    await device.requestSync();

    await device.restartApp({ network });

    expect(device.listEntities("circles")).toMatchObject([{ name: "Family", version: 1 }]);
  },
);
