const UUID_LENGTH = 24;
const COMMIT_LENGTH = 40;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The 32-bit FNV-1a hash. It replaces randomness, so every launch shows the same data. */
export function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), FNV_PRIME);
  return hash >>> 0;
}

function createDigest(key: string, length: number, radix: number): string {
  let digest = '';
  while (digest.length < length) digest += hashText(`${digest}:${key}:`).toString(radix);
  return digest.slice(0, length);
}

export function createUuid(key: string): string {
  return createDigest(key, UUID_LENGTH, 36);
}

/** `prefix` fixes the first characters, which are the ones that screens show. */
export function createCommit(key: string, prefix = ''): string {
  return prefix + createDigest(key, COMMIT_LENGTH - prefix.length, 16);
}
