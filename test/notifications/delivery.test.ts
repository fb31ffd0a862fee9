import type { Services } from '@/services/create-services';
import type { LocalNotification } from '@/types/adapters/notifications';

import { installFakeClock } from '../support/fake-clock';
import { launchServices, type TestDevice } from '../support/test-device';
import {
  createFakeWithApps,
  getNotifications,
  getNotificationTitles,
  pollAfter,
  runDeployment,
  watchServer,
} from '../support/watch-server';

installFakeClock();
afterEach(() => jest.restoreAllMocks());

const FAILURE_TITLE = 'storefront failed to deploy';

async function watchFailure() {
  const watched = await watchServer();
  runDeployment(watched.fake, 'storefront', 'failed');
  return watched;
}

/** Polls until the first call of `schedule`, which never returns, and gives its notification. */
function crashDuringDelivery(device: TestDevice, services: Services) {
  return new Promise<LocalNotification>((resolve) => {
    jest.spyOn(device.notifications, 'schedule').mockImplementationOnce((notification) => {
      resolve(notification);
      return new Promise(() => {});
    });
    void pollAfter(services);
  });
}

describe('after a crash during delivery', () => {
  it('repeats a health change with the same id', async () => {
    const { fake, device, services } = await watchServer();
    fake.crashContainer('storefront');
    const interrupted = await crashDuringDelivery(device, services);

    await pollAfter(await launchServices(device));

    expect(getNotifications(device)).toEqual([interrupted]);
  });

  it('repeats a summary with the same id when an event has joined it', async () => {
    const { fake, device, services } = await watchServer();
    for (let count = 0; count < 6; count += 1) runDeployment(fake, 'storefront', 'finished');
    const interrupted = await crashDuringDelivery(device, services);
    runDeployment(fake, 'storefront', 'finished');

    await pollAfter(await launchServices(device));

    expect(getNotifications(device)).toMatchObject([
      { id: interrupted.id, title: '7 deploys finished' },
    ]);
  });

  it('delivers the stored event although the server is unreachable', async () => {
    const { fake, device, services } = await watchFailure();
    await crashDuringDelivery(device, services);
    fake.setFault(() => ({ type: 'networkError' }));

    await pollAfter(await launchServices(device));

    expect(getNotificationTitles(device)).toEqual([FAILURE_TITLE]);
  });

  it('delivers the stored event although the token is now refused', async () => {
    const { fake, device, services } = await watchFailure();
    await crashDuringDelivery(device, services);
    fake.revokeToken(fake.token);

    await pollAfter(await launchServices(device));

    expect(getNotificationTitles(device)).toContain(FAILURE_TITLE);
  });

  it('delivers a stored refusal, although that server is no longer polled', async () => {
    const { fake, device, services } = await watchServer();
    fake.revokeToken(fake.token);
    await crashDuringDelivery(device, services);

    await pollAfter(await launchServices(device));

    expect(getNotificationTitles(device)).toEqual(['Pierlight has stopped watching Production']);
  });

  it('drops a stored refusal once the token is accepted again', async () => {
    const { fake, device, services, serverId } = await watchServer();
    fake.configure({ isApiEnabled: false });
    await crashDuringDelivery(device, services);
    fake.configure({ isApiEnabled: true });

    await (await launchServices(device)).polling.refreshServer(serverId);

    expect(getNotifications(device)).toEqual([]);
  });

  it('drops the stored event of an app that has been deleted', async () => {
    const { fake, device, services } = await watchFailure();
    await crashDuringDelivery(device, services);
    fake.removeResource('storefront');

    await pollAfter(await launchServices(device));

    expect(getNotifications(device)).toEqual([]);
  });
});

describe('when the scheduler fails', () => {
  it('repeats only the failed notification in the next cycle', async () => {
    const { fake, device, services } = await watchServer(createFakeWithApps('storefront', 'docs'));
    runDeployment(fake, 'storefront', 'failed');
    fake.crashContainer('docs');
    jest.spyOn(device.notifications, 'schedule').mockRejectedValueOnce(new Error('Service busy'));

    await pollAfter(services);
    await pollAfter(services);

    expect(getNotificationTitles(device)).toEqual(['docs crashed', FAILURE_TITLE]);
  });

  it('gives up after five attempts', async () => {
    const { device, services } = await watchFailure();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const schedule = jest.spyOn(device.notifications, 'schedule');
    schedule.mockRejectedValue(new Error('Service busy'));

    for (let count = 0; count < 7; count += 1) await pollAfter(services);

    expect(schedule).toHaveBeenCalledTimes(5);
  });
});

it('drops the events that occur without permission', async () => {
  const { device, services } = await watchFailure();
  device.notifications.record.setState({ permission: 'denied' });
  await pollAfter(services);

  device.notifications.record.setState({ permission: 'granted' });
  await pollAfter(services);

  expect(getNotifications(device)).toEqual([]);
});

it('delivers an event once when two deliveries overlap', async () => {
  const { device, services, serverId } = await watchFailure();
  await crashDuringDelivery(device, services);
  const { deliverPendingEvents } = (await launchServices(device)).notifications;

  await Promise.all([deliverPendingEvents(serverId), deliverPendingEvents(serverId)]);

  expect(getNotificationTitles(device)).toEqual([FAILURE_TITLE]);
});

it('schedules a notification although the desktop infers a denial from an earlier failure', async () => {
  const { device, services } = await watchFailure();
  jest.spyOn(device.notifications, 'getPermission').mockResolvedValue('denied');

  await pollAfter(services);

  expect(getNotificationTitles(device)).toEqual([FAILURE_TITLE]);
});

it("names the channels in the app's language", async () => {
  const { device, services } = await watchServer();

  services.preferences.setPreference('language', 'de');

  expect(device.notifications.record.getState().channelNames).toEqual({
    finished: 'Deployment fertig',
    failed: 'Deployment fehlgeschlagen',
    health: 'Zustand geändert',
  });
});
