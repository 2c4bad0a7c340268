import { createStore } from "zustand/vanilla";

import { SECOND_MS } from "@/lib/time/durations";

import { requestCode, verifyCode } from "./auth.api";

const RESEND_INTERVAL_SECONDS = 30;

export function createSignInStore({ apiClient, reportError }, { clock, session, profile, lock }) {
  /** Resolves with the number of seconds until the server allows another code. */
  async function ensureCodeSent(phone) {
    try {
      await requestCode(apiClient, phone);
      return RESEND_INTERVAL_SECONDS;
    } catch (error) {
      // The resend limit means that a code was just sent to this number and is still valid.
      if (error.code === "rateLimited" && error.retryAfterSeconds <= RESEND_INTERVAL_SECONDS) {
        return error.retryAfterSeconds;
      }
      throw error;
    }
  }

  return createStore((set, get) => ({
    /** The E.164 number that awaits its code. */
    phone: null,
    resendAtMs: 0,

    async sendCode(phone) {
      const waitSeconds = await ensureCodeSent(phone);
      set({ phone, resendAtMs: clock.getState().getNowMs() + waitSeconds * SECOND_MS });
    },

    async submitCode(code) {
      const { token, delegate } = await verifyCode(apiClient, get().phone, code);
      // A restored backup can hold another account's cache without its token.
      await session.getState().eraseAccountState();
      profile.getState().setDelegate(delegate);
      await session.getState().saveToken(token);
      set({ phone: null });
      lock.getState().disableUnusableLock().catch(reportError);
    },
  }));
}
