module.exports = async function tearDownServer() {
  await globalThis.temporaryServer.stopServer();
};
