export type Payload = Record<string, unknown>;

export const RECORD_TIMESTAMPS = {
  created_at: '2026-01-01T08:11:40.000000Z',
  updated_at: '2026-01-01T09:30:04.000000Z',
};

/** `2027-01-10T09:15:02.123000Z` */
export function formatLogTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('Z', '000Z');
}

/** `2027-01-10T09:15:02.000000Z`. Coolify's columns have no fractional seconds. */
export function formatColumnTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace(/\d{3}Z$/, '000000Z');
}

/** `2027-01-10 09:15:02`, in UTC. */
export function formatZonelessTime(timeMs: number): string {
  return formatColumnTime(timeMs).replace('T', ' ').replace('.000000Z', '');
}

export function omitKeys(payload: Payload, keys: string[]): Payload {
  return Object.fromEntries(Object.entries(payload).filter(([key]) => !keys.includes(key)));
}
