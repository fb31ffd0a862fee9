import type { Credentials } from '@/types/server';

/** The values that must never be shown: the token and those of the extra headers. */
export function listSecrets({ token, extraHeaders }: Credentials): string[] {
  return [token, ...extraHeaders.map(({ value }) => value)];
}
