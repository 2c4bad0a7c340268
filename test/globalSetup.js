const { startTestBackend } = require("../dev/backend/startTestBackend");

module.exports = async function setUpBackend() {
  globalThis.stopTestBackend = await startTestBackend();
};
