/** Compiles the server's .po files to the .mo files that gettext reads. */
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const writeGeneratedFile = require("./writeGeneratedFile");

const TRANSLATIONS_DIRECTORY = "server/totealong/translations";

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "totealong-translations-"));
fs.cpSync(TRANSLATIONS_DIRECTORY, outputDirectory, { recursive: true });
const sourceFiles = fs
  .readdirSync(outputDirectory, { recursive: true })
  .filter((name) => name.endsWith(".po"));
const domains = sourceFiles.map((name) => path.basename(name, ".po")).join(" ");
execFileSync("poetry", [
  "-C",
  "server",
  "run",
  "pybabel",
  "--quiet",
  "compile",
  "--directory",
  outputDirectory,
  "--domain",
  domains,
]);
for (const name of sourceFiles.map((sourceFile) => sourceFile.replace(/\.po$/, ".mo"))) {
  writeGeneratedFile(
    path.join(TRANSLATIONS_DIRECTORY, name),
    fs.readFileSync(path.join(outputDirectory, name)),
  );
}
fs.rmSync(outputDirectory, { recursive: true });
