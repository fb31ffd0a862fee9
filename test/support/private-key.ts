import { createHash } from 'node:crypto';

export const KEY_HEADER = '-----BEGIN OPENSSH PRIVATE KEY-----';
export const KEY_FOOTER = '-----END OPENSSH PRIVATE KEY-----';

/** Base64 lines in the shape of a key's body, with a short last line. They are not a key. */
export function createKeyBody(lineCount: number): string[] {
  return Array.from({ length: lineCount }, (_, index) => {
    const line = createHash('sha384').update(String(index)).digest('base64');
    return index === lineCount - 1 ? line.slice(0, 12) : line;
  });
}
