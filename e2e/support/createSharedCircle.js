const { randomUUID } = require("node:crypto");

/** Creates a circle that the first of `devices` owns and the others join. Resolves with it. */
module.exports = async function createSharedCircle(devices, name = "Maple Street") {
  const [owner, ...members] = devices;
  const circle = await owner.sendRequest("POST", "/circles", { id: randomUUID(), name });
  const { token } = await owner.sendRequest("POST", "/invites", { circleId: circle.id });
  for (const member of members) {
    await member.sendRequest("POST", `/invites/${token}/accept`);
  }
  await Promise.all(devices.map((device) => device.requestSync()));
  return circle;
};
