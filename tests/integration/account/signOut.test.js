import { signOut } from "../../../state/account/thunks";
import { selectIsSignedIn } from "../../../state/session";
import { startDevice, waitUntil } from "../../support/devices";

async function getProfileStatus(token) {
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${process.env.TEST_API_URL}/me`, { headers })).status;
}

function waitForRevocation(device) {
  return waitUntil(() => device.getState().revocations.sessionIds.length === 0);
}

test("signing out revokes the token", async () => {
  const device = await startDevice("Ana");
  const token = await device.runtime.tokenCache.getToken();

  await device.dispatch(signOut());
  await waitForRevocation(device);

  expect(await getProfileStatus(token)).toBe(401);
});

test("signing out works offline", async () => {
  const device = await startDevice("Ana");
  device.setNetwork("offline");

  await device.dispatch(signOut());

  expect(selectIsSignedIn(device.getState())).toBe(false);
});

test("an offline sign-out revokes the token after a restart with a connection", async () => {
  const device = await startDevice("Ana");
  const token = await device.runtime.tokenCache.getToken();
  device.setNetwork("offline");
  await device.dispatch(signOut());

  await device.restartApp({ network: "online" });
  await waitForRevocation(device);

  expect(await getProfileStatus(token)).toBe(401);
});
