import { randomUUID } from "node:crypto";

import { CIRCLE } from "./users";

export function buildLiveRun(runner, fields) {
  return {
    id: randomUUID(),
    version: 1,
    runnerId: runner.id,
    chainName: "Corner Market",
    circleIds: [CIRCLE.id],
    etaMinutes: 30,
    status: "live",
    acceptsRequests: true,
    startedAt: new Date().toISOString(),
    ...fields,
  };
}
