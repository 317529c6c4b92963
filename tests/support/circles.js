import { randomUUID } from "node:crypto";

import { postCircle } from "../../api/circles";
import { postInvite, postInviteAcceptance } from "../../api/invites";

/** Creates a circle that the first of `devices` owns and the others join. Resolves with it. */
export async function createSharedCircle(devices, name = "Maple Street") {
  const [owner, ...members] = devices;
  const circle = await owner.sendRequest(postCircle({ id: randomUUID(), name }));
  const { token } = await owner.sendRequest(postInvite({ circleId: circle.id }));
  for (const member of members) {
    await member.sendRequest(postInviteAcceptance(token));
  }
  await Promise.all(devices.map((device) => device.requestSync()));
  return circle;
}
