import type { FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { groupIncidents, hasCard } from '@/domain/incidents';
import type { LocalNotification } from '@/types/adapters/notifications';

import { launchKillableProcess } from './killable-process';
import { addServer, createTestDevice } from '../../support/test-device';

interface Delivery {
  deploymentUuid: string;
  channel: string;
  /** Null when a summary covered the deployment. */
  notificationId: string | null;
  launchIndex: number;
}

/** The device's half of a history, and a record of what its user was told and has dismissed. */
export async function createSimulatedPhone(fake: FakeCoolify) {
  const device = createTestDevice([fake]);
  const deliveries: Delivery[] = [];
  const dismissedUuids = new Set<string>();
  let app = await launchKillableProcess(device);
  let launchIndex = 0;
  const serverId = await addServer(app.services, fake);

  function getMonitor() {
    return app.services.store.getState().monitors[serverId];
  }

  /** A summary names no deployment. It covers the pending events of its channel. */
  function listCoveredUuids({ deploymentUuid, channel }: LocalNotification): string[] {
    if (deploymentUuid !== null) return [deploymentUuid];
    return getMonitor().pendingEvents.flatMap((event) =>
      'deployment' in event && event.deployment.status === channel ? [event.deployment.uuid] : [],
    );
  }

  device.notifications.record.subscribe(({ scheduled }, previous) => {
    if (scheduled === previous.scheduled) return;
    const notification = scheduled.at(-1);
    const notificationId = notification.deploymentUuid === null ? null : notification.id;
    for (const deploymentUuid of listCoveredUuids(notification)) {
      deliveries.push({
        deploymentUuid,
        channel: notification.channel,
        notificationId,
        launchIndex,
      });
    }
  });

  async function relaunchIfKilled() {
    await jest.advanceTimersByTimeAsync(0);
    if (!app.isKilled()) return;
    launchIndex += 1;
    app = await launchKillableProcess(device);
  }

  const steps = {
    poll: () => void app.services.polling.pollAllServers(),
    pullToRefresh: () => void app.services.polling.refreshServer(serverId),
    refreshInBackground: () => void app.services.background.runBackgroundRefresh(),
    scheduleKill: ({ remainingWriteCount }) => app.killAfterWrites(remainingWriteCount),
    async dismiss({ cardIndex }) {
      const { incidents, clockOffsetMs } = getMonitor();
      const cards = groupIncidents(
        incidents.filter((incident) => hasCard(incident, Date.now() + clockOffsetMs)),
      );
      const card = cards[cardIndex % cards.length];
      if (!card) return;
      app.services.incidents.dismissGroup(card);
      await jest.advanceTimersByTimeAsync(0);
      const wasKilled = app.isKilled();
      await relaunchIfKilled();
      // A kill in the same instant may come before the dismissal's own write, or after it.
      const isStored = (id: string) => !wasKilled || getIncidentStates()[id] === 'dismissed';
      card.incidentIds.filter(isStored).forEach((id) => dismissedUuids.add(id));
    },
  };

  function getIncidentStates() {
    return Object.fromEntries(getMonitor().incidents.map(({ id, state }) => [id, state]));
  }

  return { steps, deliveries, dismissedUuids, getMonitor, getIncidentStates, relaunchIfKilled };
}
