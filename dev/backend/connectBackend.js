const { createHmac } = require("node:crypto");
const { queryDatabase } = require("./database");
const { createHttpClient } = require("./httpClient");
const { ROLES } = require("./roles");
const { runServerCommand } = require("./serverBinary");

const SIGN_IN_CODE_PATTERN = /(?<=\s|^)\d{6}\b/;
const QR_WINDOW_MS = 30_000;

/** Returns a client for the running backend at `addresses`. It works from any process. */
function connectBackend({ apiUrl, smsSinkUrl, databaseUrl }) {
  const publicApi = createHttpClient(apiUrl);
  const smsSink = createHttpClient(smsSinkUrl);

  /** Returns the texts that `phone`, an E.164 number, has received, oldest first. */
  async function listSms(phone) {
    const messages = await smsSink.get("/messages", { params: { phone } });
    return messages.map((message) => message.text);
  }

  /** The code is in the sink as soon as `POST /auth/code` has responded. */
  async function readSignInCode(phone) {
    const text = (await listSms(phone)).findLast((sms) => SIGN_IN_CODE_PATTERN.test(sms));
    if (!text) throw new Error(`The SMS sink holds no sign-in code for ${phone}`);
    return text.match(SIGN_IN_CODE_PATTERN)[0];
  }

  /** Returns the actions of `role`, and `api` for any other route. */
  function resumeSession(role, phone, token) {
    const api = createHttpClient(apiUrl, token);
    return { phone, token, api, ...ROLES[role].createActions(api) };
  }

  /** Signs in by SMS code, which ends the previous session of `phone` in `role`. */
  async function signIn(role, phone) {
    await publicApi.post("/auth/code", { phone });
    const code = await readSignInCode(phone);
    const { token } = await publicApi.post(ROLES[role].verifyPath, { phone, code });
    return resumeSession(role, phone, token);
  }

  async function runCreateSchool({ name, timezone, regularHours, administrator }) {
    const args = [
      "create-school",
      `--name=${name}`,
      `--timezone=${timezone}`,
      `--regular-hours=${regularHours}`,
      `--admin-name=${administrator.name}`,
      `--admin-phone=${administrator.phone}`,
    ];
    await runServerCommand(args, { DATABASE_URL: databaseUrl });
  }

  /** Computes the current QR text from the database, so that no delegate session is needed. */
  async function buildQrPayload(passId) {
    const [pass] = await queryDatabase(
      databaseUrl,
      "SELECT delegate_id, rotation_secret FROM passes WHERE id = $1",
      [passId],
    );
    const windowIndex = Math.floor(Date.now() / QR_WINDOW_MS);
    const hmac = createHmac("sha256", pass.rotation_secret).update(`${passId}|${windowIndex}`);
    const signature = hmac.digest("hex").slice(0, 16);
    return JSON.stringify({ p: passId, d: pass.delegate_id, w: windowIndex, h: signature });
  }

  return {
    apiUrl,
    listSms,
    readSignInCode,
    resumeSession,
    signIn,
    runCreateSchool,
    buildQrPayload,
    queryDatabase: (sql, parameters) => queryDatabase(databaseUrl, sql, parameters),
  };
}

module.exports = { connectBackend };
