import { randomUUID } from "node:crypto";

import openApi from "../../../server/openapi.json";
import { startStubRuntime } from "../../support/stubRuntime";
import { ANA } from "../../support/users";

const MAX_ROW_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;
// Five years of two runs a week, each with four lists of ten items.
const RUN_COUNT = 5 * 52 * 2;

/** Builds entities with every field of the API's schema, each as long as an id. */
function buildEntities(schemaName, count) {
  const fieldNames = Object.keys(
    openApi.components.schemas[`SyncResponse.${schemaName}`].properties,
  );
  const template = Object.fromEntries(fieldNames.map((name) => [name, randomUUID()]));
  return Array.from({ length: count }, () => ({ ...template, id: randomUUID() }));
}

describe("after five years in which no settlement was marked paid", () => {
  const snapshot = {
    me: ANA,
    runs: buildEntities("RunResponse", RUN_COUNT),
    requests: buildEntities("RequestResponse", RUN_COUNT * 4),
    settlements: buildEntities("SettlementResponse", RUN_COUNT * 4),
    items: buildEntities("ItemResponse", RUN_COUNT * 40),
  };
  let storedRows;

  beforeEach(async () => {
    const runtime = await startStubRuntime({ responses: { "GET /sync": { data: snapshot } } });
    await runtime.flushStorage();
    storedRows = [...runtime.services.storage.values.values()];
  });

  test("every stored row is under Android's 2 MB limit", () => {
    expect(Math.max(...storedRows.map((row) => Buffer.byteLength(row)))).toBeLessThan(
      MAX_ROW_BYTES,
    );
  });

  test("the whole cache is under Android's 6 MB limit", () => {
    expect(Buffer.byteLength(storedRows.join(""))).toBeLessThan(MAX_TOTAL_BYTES);
  });

  test("the newest item is stored", () => {
    expect(storedRows.some((row) => row.includes(snapshot.items.at(-1).id))).toBe(true);
  });
});
