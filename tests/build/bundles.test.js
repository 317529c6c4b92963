import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/bundles";
const MAX_BUNDLE_BYTES = 7_000_000;
const EXPORT_TIMEOUT_MS = 900_000;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

beforeAll(() => {
  const options = `--platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`;
  execFileSync("npm", ["run", "expo", "--", "export", ...options.split(" ")], {
    env: { ...process.env, NODE_ENV: "production" },
    stdio: "pipe",
  });
}, EXPORT_TIMEOUT_MS);

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  const getMetadata = () => readJson("metadata.json").fileMetadata[platform];
  const getSources = () => readJson(`${getMetadata().bundle}.map`).sources;

  test("is Hermes bytecode", () => {
    expect(getMetadata().bundle).toMatch(/\.hbc$/);
  });

  test("is under 7 MB", () => {
    const { size } = fs.statSync(path.join(OUTPUT_DIRECTORY, getMetadata().bundle));

    expect(size).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  test("contains the device services", () => {
    expect(getSources()).toContain("/services/index.js");
  });

  test("contains no development or test code", () => {
    expect(getSources().filter((source) => /^\/(dev|e2e|tests)\//.test(source))).toEqual([]);
  });

  test("carries only the three text fonts and the icon font", () => {
    expect(getMetadata().assets.filter(({ ext }) => ext === "ttf")).toHaveLength(4);
  });

  test("carries none of the app's image files but the Live Activity buddies", () => {
    const imagePaths = getSources().filter((source) => /^\/assets\/.*\.png$/.test(source));

    expect(imagePaths.filter((source) => !source.startsWith("/assets/buddies/"))).toEqual([]);
  });
});
