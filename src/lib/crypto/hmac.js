import { CryptoDigestAlgorithm, digest } from "expo-crypto";

const BLOCK_SIZE = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

async function computeSha256(bytes) {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, Uint8Array.from(bytes)));
}

/**
 * HMAC-SHA256 as in RFC 2104; expo-crypto provides only the digest.
 *
 * @param {Uint8Array} key
 * @param {Uint8Array} message
 */
export async function computeHmacSha256(key, message) {
  const blockKey = new Uint8Array(BLOCK_SIZE);
  blockKey.set(key.length > BLOCK_SIZE ? await computeSha256(key) : key);
  const innerKey = blockKey.map((byte) => byte ^ INNER_PAD);
  const outerKey = blockKey.map((byte) => byte ^ OUTER_PAD);
  const innerHash = await computeSha256([...innerKey, ...message]);
  return computeSha256([...outerKey, ...innerHash]);
}
