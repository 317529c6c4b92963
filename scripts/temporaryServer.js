const { spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");
const readline = require("node:readline");

async function findFreePort() {
  const listener = net.createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

/** Starts the development server on a free port, with a database that `stopServer` drops. */
async function startTemporaryServer() {
  const port = await findFreePort();
  const server = spawn("poetry", ["-C", "server", "run", "python", "-m", "dev", "--temporary"], {
    env: { ...process.env, HOST: "127.0.0.1", PORT: String(port) },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(server, "exit");

  await new Promise((resolve, reject) => {
    readline
      .createInterface(server.stdout)
      .on("line", (line) => line.startsWith("API listening") && resolve());
    exited.then(([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)), reject);
  });

  async function stopServer() {
    server.kill();
    await exited;
  }

  return { apiUrl: `http://127.0.0.1:${port}`, stopServer };
}

module.exports = { startTemporaryServer };
