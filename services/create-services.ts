import { type AppStore, createAppStore } from '@/store/app-store';
import { createPersistence } from '@/store/persistence';
import type { Adapters } from '@/types/adapters/adapters';
import type { Unsubscribe } from '@/types/adapters/system';

import { type ActionService, createActionService } from './action.service';
import { type BackgroundService, createBackgroundService } from './background.service';
import { type ConnectionService, createConnectionService } from './connection.service';
import { createCredentialsService, type CredentialsService } from './credentials.service';
import { createHistoryService, type HistoryService } from './history.service';
import { createIncidentService, type IncidentService } from './incident.service';
import { createLinkService, type LinkService } from './link.service';
import { createLiveActivityService } from './live-activity.service';
import { createLocaleService, type LocaleService } from './locale.service';
import { createLogService, type LogService } from './log.service';
import { createNotificationService, type NotificationService } from './notification.service';
import { createPollService, type PollService } from './poll.service';
import { createPreferenceService, type PreferenceService } from './preference.service';
import { createQuickActionService } from './quick-action.service';
import { createServerService, type ServerService } from './server.service';
import { createSyncService, type SyncService } from './sync.service';
import { createVoiceService } from './voice.service';
import { createWidgetService, type WidgetService } from './widget.service';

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
  actions: ActionService;
  history: HistoryService;
  logs: LogService;
  sync: SyncService;
  notifications: NotificationService;
  background: BackgroundService;
  links: LinkService;
  widget: WidgetService;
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
  const notifications = createNotificationService({ adapters, store, locale });
  const polling = createPollService({ store, connections, onCycleEnd }, adapters.lifecycle);
  const servers = createServerService({ adapters, store, persistence, credentials, polling });
  const history = createHistoryService({ store, connections, polling });
  const sync = createSyncService(store, adapters);
  const links = createLinkService(adapters);
  const widget = createWidgetService({ adapters, store, locale });
  const systemSurfaces = [
    widget,
    createQuickActionService({ adapters, store, locale }),
    createLiveActivityService({ adapters, store, locale, connections }),
    createVoiceService({ adapters, store, locale, links }),
  ];
  const background = createBackgroundService({
    adapters,
    store,
    persistence,
    polling,
    notifications,
    initialize,
    waitForSystemSurfaces,
  });
  let initialization: Promise<void> | null = null;

  /** Events are stored before they are delivered, so a crash repeats one and loses none. */
  async function onCycleEnd(serverId: string): Promise<void> {
    await persistence.flush();
    await notifications.deliverPendingEvents(serverId);
  }

  async function waitForSystemSurfaces(): Promise<void> {
    await Promise.all(systemSurfaces.map((surface) => surface.waitUntilIdle()));
    // A live activity that has just started is recorded in the device state.
    await persistence.flush();
  }

  async function loadAndWatch(): Promise<void> {
    await persistence.load();
    locale.watchLanguage();
    polling.watchServers();
    history.watchServers();
    servers.watchDeletions();
    sync.watchChanges();
    notifications.watchChannelNames();
    background.watchSchedule();
    systemSurfaces.forEach((surface) => surface.watchChanges());
  }

  function initialize(): Promise<void> {
    initialization ??= loadAndWatch().catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  function start(): Unsubscribe {
    const subscriptions = [
      polling.startTimer(),
      notifications.watchPermission(),
      links.watchLinks(),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    adapters,
    store,
    locale,
    credentials,
    connections,
    polling,
    servers,
    history,
    actions: createActionService({ store, connections, polling }),
    logs: createLogService({ connections, polling, lifecycle: adapters.lifecycle }),
    sync,
    notifications,
    background,
    links,
    widget,
    preferences: createPreferenceService(store),
    incidents: createIncidentService(store),
    initialize,
    start,
  };
}
