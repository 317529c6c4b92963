import runSchedule from "./runSchedule";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const countsByMutationType = {};

function countMutations({ mutationsById, rejectedIds }) {
  for (const { id, type } of mutationsById.values()) {
    countsByMutationType[type] ??= { applied: 0, rejected: 0 };
    countsByMutationType[type][rejectedIds.has(id) ? "rejected" : "applied"] += 1;
  }
}

afterAll(() => {
  if (process.env.SIMULATION_SEED_COUNT) {
    console.table(countsByMutationType);
  }
});

test.each(SEEDS)("schedule %i violates no sync guarantee", async (seed) => {
  const ledger = await runSchedule(seed);

  countMutations(ledger);
  expect([...ledger.violations]).toEqual([]);
});

test("a schedule without idempotency keys applies a mutation more than once", async () => {
  const { violations } = await runSchedule(1, { sendsIdempotencyKeys: false });

  expect([...violations]).toContainEqual(
    expect.stringMatching(/applied ([2-9] times|1 times and rejected)/),
  );
});
