const fs = require("node:fs");

/** Writes `content` to `filePath`. With `--check`, fails the process if the file differs instead. */
module.exports = function writeGeneratedFile(filePath, content) {
  if (!process.argv.includes("--check")) {
    fs.writeFileSync(filePath, content);
  } else if (!fs.readFileSync(filePath).equals(Buffer.from(content))) {
    console.error(`${filePath} is stale: run \`npm run generate\``);
    process.exitCode = 1;
  }
};
