import { type SyncRecord, type SyncRecords, syncRecordSchema } from '@/types/sync-record';

import { readDeletedServerIds } from './sync-records';

function isServerTombstone(record: SyncRecord): boolean {
  return record.type === 'server' && record.server === null;
}

/** Parsing puts the fields in one order, so every device gets the same text. */
function serializeRecord(record: SyncRecord): string {
  return JSON.stringify(syncRecordSchema.parse(record));
}

/** A server's deletion is final, because its token is gone. Otherwise the later edit wins. */
function supersedesRecord(candidate: SyncRecord, current: SyncRecord): boolean {
  if (isServerTombstone(candidate) !== isServerTombstone(current)) {
    return isServerTombstone(candidate);
  }
  if (candidate.updatedAtMs !== current.updatedAtMs) {
    return candidate.updatedAtMs > current.updatedAtMs;
  }
  return serializeRecord(candidate) > serializeRecord(current);
}

/**
 * Gives the same result for any order of merges, so devices converge. A missing key never means
 * deletion. The favourites of a deleted server are dropped.
 */
export function mergeSyncRecords(local: SyncRecords, remote: SyncRecords): SyncRecords {
  const merged = { ...local };
  for (const [key, record] of Object.entries(remote)) {
    const current = merged[key];
    if (!current || supersedesRecord(record, current)) merged[key] = record;
  }
  const deletedServerIds = readDeletedServerIds(merged);
  return Object.fromEntries(
    Object.entries(merged).filter(
      ([, record]) => record.type !== 'favourite' || !deletedServerIds.includes(record.serverId),
    ),
  );
}
