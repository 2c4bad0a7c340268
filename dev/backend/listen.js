const { once } = require("node:events");
const { promisify } = require("node:util");

const LOOPBACK_ADDRESS = "127.0.0.1";

/** Serves an Express `app` on a free loopback port. */
async function listenOnLoopback(app) {
  const server = app.listen(0, LOOPBACK_ADDRESS);
  await once(server, "listening");
  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,
    stop: promisify(server.close.bind(server)),
  };
}

module.exports = { LOOPBACK_ADDRESS, listenOnLoopback };
