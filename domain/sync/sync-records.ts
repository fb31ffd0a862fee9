import { type Preferences, preferencesSchema } from '@/types/preferences';
import type { Server } from '@/types/server';
import type { SyncRecord, SyncRecordContent, SyncRecords } from '@/types/sync-record';

import { getResourceKey } from '../resources/resource-key';

/** iCloud limits a key to 64 bytes, which a whole server id and a resource uuid would exceed. */
const SERVER_ID_SUFFIX_LENGTH = 12;

const DEFAULT_PREFERENCES: Preferences = {
  pollSeconds: 30,
  notifyFinished: true,
  notifyFailed: true,
  notifyHealth: true,
  language: 'system',
  launchAtLogin: false,
};

export function getSyncRecordKey(record: SyncRecordContent): string {
  switch (record.type) {
    case 'server':
      return `server.${record.serverId}`;
    case 'favourite':
      return `favourite.${record.serverId.slice(-SERVER_ID_SUFFIX_LENGTH)}.${record.resourceUuid}`;
    case 'preference':
      return `preference.${record.name}`;
  }
}

/** An edit is stamped later than the record that it replaces, even when the clock is behind. */
export function stampSyncRecord(
  content: SyncRecordContent,
  records: SyncRecords,
  nowMs: number,
): SyncRecord {
  const previousMs = records[getSyncRecordKey(content)]?.updatedAtMs ?? 0;
  return { ...content, updatedAtMs: Math.max(nowMs, previousMs + 1) };
}

/** In the order in which they were added, which is the same on every device. */
export function readServers(records: SyncRecords): Server[] {
  return Object.values(records)
    .flatMap((record) =>
      record.type === 'server' && record.server ? [{ id: record.serverId, ...record.server }] : [],
    )
    .sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
        first.name.localeCompare(second.name) ||
        first.id.localeCompare(second.id),
    );
}

export function readDeletedServerIds(records: SyncRecords): string[] {
  return Object.values(records).flatMap((record) =>
    record.type === 'server' && record.server === null ? [record.serverId] : [],
  );
}

export function readFavouriteKeys(records: SyncRecords): Set<string> {
  return new Set(
    Object.values(records).flatMap((record) =>
      record.type === 'favourite' && record.isFavourite ? [getResourceKey(record)] : [],
    ),
  );
}

export function readPreferences(records: SyncRecords): Preferences {
  const storedEntries = Object.values(records).flatMap((record) =>
    record.type === 'preference' ? [[record.name, record.value] as const] : [],
  );
  return preferencesSchema.parse({ ...DEFAULT_PREFERENCES, ...Object.fromEntries(storedEntries) });
}
