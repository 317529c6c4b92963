const { startTemporaryServer } = require("../../scripts/temporaryServer");

module.exports = async function setUpServer() {
  globalThis.temporaryServer = await startTemporaryServer();
  process.env.TEST_API_URL = globalThis.temporaryServer.apiUrl;
};
