import { fc } from "../../../test/support/fastCheck";
import { parseInvitationToken } from "./invitationLink";

const TOKEN = "Ab3dEf6hIj9kLm2nOp5qRs8tUv1wXy4z";
const LINK = `https://hometime.example.com/invite/${TOKEN}`;

test.each([
  ["the app's scheme", `hometime://invite/${TOKEN}`],
  ["the scheme with three slashes", `hometime:///invite/${TOKEN}`],
  ["a development server", `http://localhost:8080/invite/${TOKEN}`],
  ["no scheme", `hometime.example.com/invite/${TOKEN}`],
  ["a capitalised first letter", `H${LINK.slice(1)}`],
  ["a base path", `https://example.com/invite/hometime/invite/${TOKEN}/`],
  ["a query string and a fragment", `${LINK}?utm_source=sms&x=100%#top`],
  ["a whole message", `[3:05 PM] Elena: Hi Rosa! 👋\nMia's pass: ${LINK}.\r\nThank you!`],
  ["another link first", `Map: https://example.com/maps?q=invite/us and pass: ${LINK}`],
  ["typographic quotes", `Loved “${LINK}”`],
  ["Markdown", `[the pass](${LINK})`],
  ["a question before it, with no space", `¿Puedes?${LINK}`],
  ["a phone number after it, with no space", `${LINK},+14155550121`],
  ["a long message in a script without spaces", `${"请接孩子".repeat(600)}${LINK}谢谢`],
  ["direction marks around it", `\u202a${LINK}\u202c`],
  ["line-break hints inside it", LINK.replace("Ef6", "E\u200bf\u00ad6")],
  ["a mail service's redirect", `https://example.net/?url=${encodeURIComponent(LINK)}&data=05`],
])("finds the token with %s", (_, text) => {
  expect(parseInvitationToken(text)).toBe(TOKEN);
});

test.each([
  ["empty text", ""],
  ["a token alone", TOKEN],
  ["a truncated token", LINK.slice(0, -1)],
  ["an overlong token", `${LINK}0`],
  ["another path", LINK.replace("invite", "disinvite")],
])("finds nothing in %s", (_, text) => {
  expect(parseInvitationToken(text)).toBeNull();
});

test("takes the first of two invitations", () => {
  expect(parseInvitationToken(`${LINK},${LINK.replace("Ab3", "Zz9")}`)).toBe(TOKEN);
});

test.each(["x", "invite/", "invite/ "])("finds a link after a megabyte of %j", (filler) => {
  expect(parseInvitationToken(`${"".padEnd(1_000_000, filler)} ${LINK}`)).toBe(TOKEN);
});

test("finds any token between any text and punctuation", () => {
  const tokens = fc.stringMatching(/^[A-Za-z0-9]{32}$/);
  const texts = fc.string({ unit: "binary" });
  const separators = fc.constantFrom(..." \n\t.,;:!?()[]<>\"'*_-“”«»。");

  fc.assert(
    fc.property(tokens, texts, separators, separators, (token, text, before, after) => {
      expect(parseInvitationToken(text + before + LINK.replace(TOKEN, token) + after + text)).toBe(
        token,
      );
    }),
  );
});

test("returns null, and never throws, for a link with any short ending", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), fc.string(), (host, ending) => {
      expect(parseInvitationToken(`https://${host}/invite/${ending}`)).toBeNull();
    }),
  );
});
