import { CLIENT_ERROR_CODES } from "@/lib/api/apiError";

/** The server's own message for a refusal; otherwise what the user can do about the failure. */
export function getErrorText(error, t) {
  if (error.serverMessage) return error.serverMessage;
  if (error.code === CLIENT_ERROR_CODES.timeout) return t("errors.timeout");
  if (error.code === CLIENT_ERROR_CODES.network) return t("errors.network");
  return t("errors.unexpected");
}
