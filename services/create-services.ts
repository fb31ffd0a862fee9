import { type AppStore, createAppStore } from '@/store/app-store';
import { createPersistence } from '@/store/persistence';
import type { Adapters } from '@/types/adapters/adapters';
import type { Unsubscribe } from '@/types/adapters/system';

import { type ConnectionService, createConnectionService } from './connection.service';
import { createCredentialsService, type CredentialsService } from './credentials.service';
import { createIncidentService, type IncidentService } from './incident.service';
import { createLocaleService, type LocaleService } from './locale.service';
import { createPollService, type PollService } from './poll.service';
import { createPreferenceService, type PreferenceService } from './preference.service';
import { createServerService, type ServerService } from './server.service';
import { createSyncService, type SyncService } from './sync.service';

export interface Services {
  adapters: Adapters;
  store: AppStore;
  locale: LocaleService;
  credentials: CredentialsService;
  connections: ConnectionService;
  polling: PollService;
  servers: ServerService;
  preferences: PreferenceService;
  incidents: IncidentService;
  sync: SyncService;
  /** Loads the stored state, once, and sends no request. A failed call can be repeated. */
  initialize(): Promise<void>;
  /** Starts what runs while the screens exist. Call it after `initialize`. */
  start(): Unsubscribe;
}

export function createServices(adapters: Adapters): Services {
  const store = createAppStore();
  const persistence = createPersistence(store, adapters.keyValueStore);
  const locale = createLocaleService(store, adapters);
  const credentials = createCredentialsService(adapters.secretStore);
  const connections = createConnectionService(store, adapters.fetch, credentials);
  const polling = createPollService(
    { store, connections, onCycleEnd: persistence.flush },
    adapters.lifecycle,
  );
  const servers = createServerService({ adapters, store, persistence, credentials, polling });
  const sync = createSyncService(store, adapters);
  let initialization: Promise<void> | null = null;

  async function loadAndWatch(): Promise<void> {
    await persistence.load();
    locale.watchLanguage();
    polling.watchServers();
    servers.watchDeletions();
    sync.watchChanges();
  }

  return {
    adapters,
    store,
    locale,
    credentials,
    connections,
    polling,
    servers,
    sync,
    preferences: createPreferenceService(store),
    incidents: createIncidentService(store),
    initialize() {
      initialization ??= loadAndWatch().catch((error: unknown) => {
        initialization = null;
        throw error;
      });
      return initialization;
    },
    start: polling.startTimer,
  };
}
