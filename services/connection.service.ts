import { listSecrets } from '@/domain/credentials';
import type { AppStore } from '@/store/app-store';
import { selectServer } from '@/store/selectors';
import type { Fetch } from '@/types/adapters/network';
import type { Connection } from '@/types/server-client';
import { ServerError } from '@/types/server-error';

import { createCoolifyClient } from './coolify/coolify-client';
import type { CredentialsService } from './credentials.service';
import { createDemoClient } from './demo/demo-client';

export interface ConnectionService {
  /**
   * Rejects with a `ServerError`: `tokenMissing`, `keychainUnavailable`, or `notFound` for a
   * server that is not shown. In demo mode that includes every real server.
   */
  getConnection(serverId: string): Promise<Connection>;
  /** The next `getConnection` reads the token again, and retries the routes that were refused. */
  closeConnection(serverId: string): void;
}

export function createConnectionService(
  store: AppStore,
  fetch: Fetch,
  credentialsService: CredentialsService,
): ConnectionService {
  const connections = new Map<string, Promise<Connection>>();

  async function openConnection(serverId: string): Promise<Connection> {
    const state = store.getState();
    const server = selectServer(state, serverId);
    if (!server) throw new ServerError({ kind: 'notFound' });
    if (state.device.demoMode) return { client: createDemoClient(serverId), secrets: [] };

    const credentials = await credentialsService.getCredentials(server);
    if (!credentials) throw new ServerError({ kind: 'tokenMissing' });
    return {
      client: createCoolifyClient(fetch, credentials),
      secrets: listSecrets(credentials),
    };
  }

  return {
    async getConnection(serverId) {
      const connection = connections.get(serverId) ?? openConnection(serverId);
      connections.set(serverId, connection);
      try {
        return await connection;
      } catch (error) {
        if (connections.get(serverId) === connection) connections.delete(serverId);
        throw error;
      }
    },
    closeConnection(serverId) {
      connections.delete(serverId);
    },
  };
}
