import { getResourceKey } from '@/domain/resources/resource-key';
import { readDeletedServerIds } from '@/domain/sync/sync-records';
import type { AppStore } from '@/store/app-store';
import { updateDeviceState, writeSyncRecord } from '@/store/mutations';
import type { Persistence } from '@/store/persistence';
import { watchState } from '@/store/watch-state';
import type { Adapters } from '@/types/adapters/adapters';
import type { Credentials, ServerDraft } from '@/types/server';
import type { ConnectionReport } from '@/types/server-client';
import { toTimestamp } from '@/utils/timestamp';

import { testConnection } from './coolify/connection-test';
import type { CredentialsService } from './credentials.service';
import type { PollService } from './poll.service';

/** The methods that return a promise reject with a `ServerError`. */
export interface ServerService {
  /** Removes the tokens and muted resources of deleted servers, wherever they were deleted. Call it once. */
  watchDeletions(): void;
  testCredentials(credentials: Credentials): Promise<ConnectionReport>;
  /** Adds a server and selects it, or updates `serverId`. Leaves demo mode. Returns the id. */
  saveServer(draft: ServerDraft, serverId?: string): Promise<string>;
  deleteServer(serverId: string): Promise<void>;
  selectServer(serverId: string): void;
}

interface ServerServiceDependencies {
  adapters: Pick<Adapters, 'fetch' | 'device'>;
  store: AppStore;
  persistence: Persistence;
  credentials: CredentialsService;
  polling: PollService;
}

export function createServerService(dependencies: ServerServiceDependencies): ServerService {
  const { adapters, store, persistence, credentials, polling } = dependencies;

  async function saveServer(draft: ServerDraft, existingId?: string): Promise<string> {
    const serverId = existingId ?? adapters.device.createUuid();
    await credentials.saveCredentials(serverId, draft.credentials);

    const existing = store.getState().savedServers.find(({ id }) => id === serverId);
    const { name } = draft;
    const baseUrl = draft.credentials.origin;
    // Entering only the token is no edit, so it cannot overrule one made on another device.
    if (existing?.name !== name || existing.baseUrl !== baseUrl) {
      const createdAt = existing?.createdAt ?? toTimestamp(Date.now());
      writeSyncRecord(store, { type: 'server', serverId, server: { name, baseUrl, createdAt } });
    }
    updateDeviceState(store, { demoMode: false, ...(!existing && { activeServerId: serverId }) });
    polling.resetServer(serverId);
    void polling.refreshServer(serverId);
    await persistence.flush();
    return serverId;
  }

  function removeServerData(serverIds: string[]): void {
    // A deletion that the keychain refuses is repeated at the next launch.
    void Promise.allSettled(serverIds.map(credentials.deleteCredentials));
    const keyPrefixes = serverIds.map((serverId) => getResourceKey({ serverId, resourceUuid: '' }));
    const mutedResourceKeys = store
      .getState()
      .device.mutedResourceKeys.filter(
        (key) => !keyPrefixes.some((prefix) => key.startsWith(prefix)),
      );
    updateDeviceState(store, { mutedResourceKeys });
  }

  return {
    watchDeletions() {
      watchState(store, ({ syncRecords }) => readDeletedServerIds(syncRecords), removeServerData);
    },
    testCredentials: (draftCredentials) => testConnection(adapters.fetch, draftCredentials),
    saveServer,
    async deleteServer(serverId) {
      await credentials.deleteCredentials(serverId);
      writeSyncRecord(store, { type: 'server', serverId, server: null });
      await persistence.flush();
    },
    selectServer(serverId) {
      const { demoMode } = store.getState().device;
      updateDeviceState(
        store,
        demoMode ? { activeDemoServerId: serverId } : { activeServerId: serverId },
      );
    },
  };
}
