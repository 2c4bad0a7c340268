/**
 * Extends `backend` with a `getSession` that reuses the tokens in `tokenCache` (`get` and `set`
 * by phone number), because a number receives only 10 sign-in codes a day.
 */
function connectDemo(backend, tokenCache) {
  async function getSession(role, { phone }) {
    const cachedSession = backend.resumeSession(role, phone, tokenCache.get(phone));
    try {
      await cachedSession.api.post("/auth/refresh");
      return cachedSession;
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    const session = await backend.signIn(role, phone);
    tokenCache.set(phone, session.token);
    return session;
  }

  return { ...backend, getSession };
}

module.exports = { connectDemo };
