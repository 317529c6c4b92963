/** `npm run simulate -- --seeds N [--first-seed K]` runs N schedules of the sync simulation. */
const { parseArgs } = require("node:util");

const { run: runJest } = require("jest");

const { values } = parseArgs({
  options: {
    seeds: { type: "string", default: "50" },
    "first-seed": { type: "string", default: "1" },
  },
});

for (const [name, value] of Object.entries(values)) {
  if (!/^[1-9]\d*$/.test(value)) {
    console.error(`--${name} must be a positive integer, got ${value}`);
    process.exit(2);
  }
}

process.env.NODE_ENV = "test";
process.env.SIMULATION_SEED_COUNT = values.seeds;
process.env.SIMULATION_FIRST_SEED = values["first-seed"];
runJest(["tests/integration/simulation", "--verbose=false"]);
