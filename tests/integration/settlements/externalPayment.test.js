import {
  selectExternalPayment,
  startExternalPayment,
} from "../../../state/settlements/externalPayment";
import { startDevice } from "../../support/devices";
import { DAN } from "../../support/users";

test("an unanswered payment prompt survives the app being killed while Venmo is open", async () => {
  const device = await startDevice("Ana");
  const payment = { method: "venmo", runIds: [], settlements: [] };
  await device.dispatch(startExternalPayment({ payee: DAN, amountCents: 1800, note: "", payment }));

  device.killApp();
  await device.launchApp();

  expect(selectExternalPayment(device.getState())).toMatchObject({ amountCents: 1800, payment });
});
