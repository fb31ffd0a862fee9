import { AUTHORIZATION, loadNotifee } from '@/test/support/load-notifee';

function setUpAuthorization(
  authorizationStatus: number,
  ...platform: Parameters<typeof loadNotifee>
) {
  const { createScheduler, nativeModule } = loadNotifee(...platform);
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
  return createScheduler;
}

describe('getPermission', () => {
  it.each([
    ['notDetermined', 'undetermined'],
    ['denied', 'denied'],
    ['authorized', 'granted'],
    ['provisional', 'granted'],
  ] as const)('maps the iOS status %s to %s', async (status, expected) => {
    const createScheduler = setUpAuthorization(AUTHORIZATION[status], 'ios');

    expect(await createScheduler().getPermission()).toBe(expected);
  });

  it('is undetermined on Android 13 before the first request', async () => {
    const createScheduler = setUpAuthorization(AUTHORIZATION.denied, 'android', 33);

    expect(await createScheduler().getPermission()).toBe('undetermined');
  });

  it('is denied on Android 13 in the launch after a refused request', async () => {
    const createScheduler = setUpAuthorization(AUTHORIZATION.denied, 'android', 33);

    await createScheduler().requestPermission();

    expect(await createScheduler().getPermission()).toBe('denied');
  });

  it('is denied on Android 12, which has no prompt', async () => {
    const createScheduler = setUpAuthorization(AUTHORIZATION.denied, 'android', 32);

    expect(await createScheduler().getPermission()).toBe('denied');
  });
});

describe('requestPermission', () => {
  it.each(['ios', 'android'] as const)(
    'returns the result of the prompt on %s',
    async (platform) => {
      const createScheduler = setUpAuthorization(AUTHORIZATION.authorized, platform);

      expect(await createScheduler().requestPermission()).toBe('granted');
    },
  );
});

describe('openSystemSettings', () => {
  it("opens the app's settings on iOS", async () => {
    const { createScheduler, openSettings } = loadNotifee('ios');

    await createScheduler().openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the notification settings on Android', async () => {
    const { createScheduler, nativeModule } = loadNotifee('android');

    await createScheduler().openSystemSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});
