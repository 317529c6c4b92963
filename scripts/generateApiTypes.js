/** Generates server/openapi.json from the routes, and api/schema.d.ts from that. */
const { execSync } = require("node:child_process");

const writeGeneratedFile = require("./writeGeneratedFile");

writeGeneratedFile(
  "server/openapi.json",
  execSync("poetry -C server run python -m dev.export_openapi"),
);
writeGeneratedFile(
  "api/schema.d.ts",
  execSync("npx openapi-typescript server/openapi.json --default-non-nullable false"),
);
