import { parse as parseUrl } from "expo-linking";

const MAX_LINK_LENGTH = 2_048;
const TOKEN_LENGTH = 32;
/** Soft hyphens, zero-width characters and direction marks, which messaging apps insert. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Anything that cannot be part of an invitation link's scheme, host or path. */
const LINK_DELIMITER = /[^\w.:/-]+/;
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
    .replace(INVISIBLE_CHARACTERS, "")
    // Mail services wrap a link, percent-encoded, in a redirect of their own.
    .replace(/%2F/gi, "/")
    .split(LINK_DELIMITER)
    .filter(({ length }) => length > TOKEN_LENGTH && length <= MAX_LINK_LENGTH)
    .filter((word) => word.includes("invite/"));
  return links.map(parseLink).find(Boolean) ?? null;
}
