const { once } = require("node:events");
const http = require("node:http");

const serveFiles = require("serve-handler");

const { startTemporaryServer } = require("../../scripts/temporaryServer");

/** Serves the exported preview and a temporary API. Returns Playwright's teardown function. */
module.exports = async function startServers() {
  const { apiUrl, stopServer } = await startTemporaryServer();
  const previewServer = http
    .createServer((request, response) => serveFiles(request, response, { public: "dev/build" }))
    .listen(0, "127.0.0.1");
  await once(previewServer, "listening");
  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;

  return async () => {
    previewServer.close();
    await stopServer();
  };
};
