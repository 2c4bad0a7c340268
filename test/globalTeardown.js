module.exports = async function tearDownBackend() {
  await globalThis.stopTestBackend();
};
