import { parse as parseUrl } from "expo-linking";

const MAX_LINK_LENGTH = 2_048;
const TOKEN_PATTERN = /^[A-Za-z0-9]{32}(?![A-Za-z0-9])/;

/** Returns the token that starts a path segment, without punctuation from the message, or null. */
export function parseTokenSegment(segment) {
  return segment.match(TOKEN_PATTERN)?.[0] ?? null;
}

function parseLink(link) {
  const { hostname, path } = parseUrl(link);
  // In hometime://invite/<token>, "invite" is the host name.
  const segments = `${hostname}/${path}`.split("/");
  const inviteIndex = segments.lastIndexOf("invite");
  return inviteIndex === -1 ? null : parseTokenSegment(segments[inviteIndex + 1] ?? "");
}

/** Returns the token of the first invitation link in `text`, which may be a whole message, or null. */
export function parseInvitationToken(text) {
  const links = text
    .split(/\s+/)
    .filter((word) => word.length <= MAX_LINK_LENGTH && word.includes("invite/"));
  return links.map(parseLink).find(Boolean) ?? null;
}
