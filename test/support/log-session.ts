import { createFakeCoolify, type FakeCoolify } from '@/dev/fake-coolify/fake-coolify';

import { readTexts } from './log-document';
import { addServer, createTestDevice, launchServices } from './test-device';

/** A server with one app, whose name and uuid are "api". */
export function createLogFake(options?: Parameters<typeof createFakeCoolify>[0]) {
  const fake = createFakeCoolify(options);
  fake.addApp({ name: 'api', uuid: 'api' });
  return fake;
}

/** Opens a log of "api" without screens and without the poll timer. It needs fake timers. */
export async function openLogSession(fake: FakeCoolify, deployment?: { uuid: string }) {
  const device = createTestDevice([fake]);
  const services = await launchServices(device);
  const serverId = await addServer(services, fake);
  const reference = { serverId, resourceUuid: 'api', deploymentUuid: deployment?.uuid };
  const session = services.logs.createSession(reference);
  const logPath = deployment ? `/deployments/${deployment.uuid}` : '/applications/api/logs';
  const openedAtMs = Date.now();
  fake.clearRequests();
  session.open();
  await jest.advanceTimersByTimeAsync(0);

  return {
    session,
    services,
    device,
    serverId,
    getTexts: () => readTexts(session.getState().document),
    /** The time of each request for the log, in seconds since it was opened. */
    getReadTimes: () =>
      fake.requests
        .filter(({ path }) => path === logPath)
        .map(({ timeMs }) => (timeMs - openedAtMs) / 1000),
  };
}
