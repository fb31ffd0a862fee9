import { AUTHORIZATION, loadNotifee } from '@/test/support/load-notifee';
import type { LocalNotification } from '@/types/adapters/notifications';

const NOTIFICATION: LocalNotification = {
  id: 'failed-deployment-1',
  channel: 'failed',
  title: 'billing-api failed to deploy',
  body: 'Production · Add VAT ID to invoices',
  serverId: 'server-1',
  resourceUuid: 'resource-1',
  deploymentUuid: 'deployment-1',
};
const CHANNEL_NAMES = { failed: 'Fehlgeschlagen', finished: 'Fertig', health: 'Zustand' };

async function displayNotification(
  platform: 'ios' | 'android',
  overrides: Partial<LocalNotification> = {},
) {
  const { createScheduler, nativeModule } = loadNotifee(platform);
  await createScheduler().schedule({ ...NOTIFICATION, ...overrides });
  return nativeModule.displayNotification.mock.calls[0]?.[0];
}

describe.each(['ios', 'android'] as const)('schedule on %s', (platform) => {
  it('displays the notification with its id and its target', async () => {
    expect(await displayNotification(platform)).toMatchObject({
      id: NOTIFICATION.id,
      title: NOTIFICATION.title,
      body: NOTIFICATION.body,
      data: { serverId: 'server-1', resourceUuid: 'resource-1', deploymentUuid: 'deployment-1' },
    });
  });

  it('omits null uuids from the data', async () => {
    const displayed = await displayNotification(platform, {
      resourceUuid: null,
      deploymentUuid: null,
    });

    expect(displayed?.data).toEqual({ serverId: 'server-1' });
  });

  it('displays a notification whose body is empty', async () => {
    expect(await displayNotification(platform, { body: '' })).toMatchObject({ body: '' });
  });

  it('resolves without displaying when permission is denied', async () => {
    const { createScheduler, nativeModule } = loadNotifee(platform);
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AUTHORIZATION.denied,
    });

    await createScheduler().schedule(NOTIFICATION);

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });
});

describe('iOS notifications', () => {
  it('shows a banner while the app is in the foreground', async () => {
    const displayed = await displayNotification('ios');

    expect(displayed?.ios?.foregroundPresentationOptions).toMatchObject({ banner: true });
  });

  it('leaves angle brackets unescaped', async () => {
    const displayed = await displayNotification('ios', { body: 'Fix List<User>' });

    expect(displayed?.body).toBe('Fix List<User>');
  });
});

describe('Android notifications', () => {
  it('launches the app on press', async () => {
    const displayed = await displayNotification('android');

    expect(displayed?.android?.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
  });

  it('uses the monochrome icon', async () => {
    expect((await displayNotification('android'))?.android?.smallIcon).toBe('notification_icon');
  });

  it('escapes text that notifee would parse as HTML', async () => {
    const displayed = await displayNotification('android', {
      title: 'R&D',
      body: 'Fix List<User>\nagain',
    });

    expect(displayed).toMatchObject({
      title: 'R&amp;D',
      body: 'Fix List&lt;User&gt;<br>again',
      android: { style: { text: 'Fix List&lt;User&gt;<br>again' } },
    });
  });
});

describe('Android channels', () => {
  it('creates the channel before displaying when no names were set', async () => {
    const { createScheduler, nativeModule } = loadNotifee('android');
    let channelIdsAtDisplay: string[] = [];
    nativeModule.displayNotification.mockImplementation(async () => {
      channelIdsAtDisplay = [...nativeModule.channels.keys()];
    });

    await createScheduler().schedule(NOTIFICATION);

    expect(channelIdsAtDisplay).toEqual(['failed']);
  });

  it('creates every channel with its name and a sound', async () => {
    const { createScheduler, nativeModule } = loadNotifee('android');

    await createScheduler().setChannelNames(CHANNEL_NAMES);

    expect([...nativeModule.channels.values()]).toMatchObject(
      Object.entries(CHANNEL_NAMES).map(([id, name]) => ({ id, name, sound: 'default' })),
    );
  });

  it('keeps the channel name from an earlier launch', async () => {
    const { createScheduler, nativeModule } = loadNotifee('android');
    await createScheduler().setChannelNames(CHANNEL_NAMES);

    await createScheduler().schedule(NOTIFICATION);

    expect(nativeModule.channels.get('failed')?.name).toBe('Fehlgeschlagen');
  });
});
