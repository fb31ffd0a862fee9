import { MINUTE_MS } from '@/constants/time';
import { installFakeClock, TEST_START_TIME } from '@/test/support/fake-clock';
import { AUTHORIZATION, EVENT_TYPE, loadNotifee } from '@/test/support/load-notifee';
import type { LiveActivity } from '@/types/live-activity';

const NOW_MS = TEST_START_TIME.getTime();
const NOTIFICATION_ID = 'activity.deployment-1';
const ACTIVITY: LiveActivity = {
  target: { serverId: 'server-1', resourceUuid: 'resource-1', deploymentUuid: 'deployment-1' },
  state: {
    title: 'storefront',
    subtitle: 'Building · Production',
    unconfirmedSubtitle: 'Status unconfirmed since 12:00',
    appearance: { icon: 'progress', tone: 'accent' },
    progressStep: 3,
    progressStepCount: 5,
    startedAtMs: NOW_MS - MINUTE_MS,
    duration: null,
    url: 'pierlight://overview',
  },
  expiresAtMs: NOW_MS + 3 * MINUTE_MS,
};
const ENDED_ACTIVITY: LiveActivity = {
  ...ACTIVITY,
  state: { ...ACTIVITY.state, subtitle: 'Failed · Production', duration: '1:24' },
};

function loadAdapter() {
  const notifee = loadNotifee('android');
  const getDisplayed = () => notifee.nativeModule.displayNotification.mock.lastCall?.[0];
  const nativeModule = Object.assign(notifee.nativeModule, {
    createTriggerNotification: jest.fn(async () => undefined),
    cancelAllNotificationsWithIds: jest.fn(),
    getDisplayedNotifications: async () => [{ notification: getDisplayed() }],
  });
  const { createAndroidLiveActivities } = jest.requireActual<
    typeof import('./android-live-activities')
  >('./android-live-activities');
  return {
    ...notifee,
    nativeModule,
    getDisplayed,
    getCancelledIds: () => nativeModule.cancelAllNotificationsWithIds.mock.lastCall?.[0],
    activities: createAndroidLiveActivities(),
  };
}

async function startActivity(activity = ACTIVITY) {
  const adapter = loadAdapter();
  await adapter.activities.startActivity(activity);
  return adapter;
}

installFakeClock();

describe('a running activity', () => {
  it('is an ongoing notification whose chronometer counts from the start', async () => {
    const { getDisplayed } = await startActivity();

    expect(getDisplayed()).toMatchObject({
      title: 'storefront',
      body: 'Building · Production',
      data: ACTIVITY.target,
      android: {
        ongoing: true,
        showChronometer: true,
        timestamp: ACTIVITY.state.startedAtMs,
        progress: { current: 3, max: 5 },
      },
    });
  });

  it('has a silent channel with a translated name', async () => {
    const { activities, nativeModule } = loadAdapter();

    await activities.setChannelName('Running deploys');

    expect([...nativeModule.channels.values()]).toMatchObject([
      { name: 'Running deploys', importance: 2 },
    ]);
  });

  it('is replaced by an unconfirmed one when it expires', async () => {
    const { nativeModule } = await startActivity();

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: NOTIFICATION_ID, body: 'Status unconfirmed since 12:00' }),
      expect.objectContaining({ timestamp: ACTIVITY.expiresAtMs }),
    );
  });

  it('is unconfirmed at once when it has already expired', async () => {
    const { getDisplayed } = await startActivity({ ...ACTIVITY, expiresAtMs: NOW_MS });

    expect(getDisplayed()?.body).toBe('Status unconfirmed since 12:00');
  });

  it('shows markup in a name as text', async () => {
    const state = { ...ACTIVITY.state, title: '<b>api' };

    expect((await startActivity({ ...ACTIVITY, state })).getDisplayed()?.title).toBe(
      '&lt;b&gt;api',
    );
  });

  it('is listed', async () => {
    const { activities } = await startActivity();

    expect(await activities.listActivities()).toEqual([ACTIVITY.target]);
  });

  it('does not come back after the user dismissed it', async () => {
    const { emitBackgroundEvent, getDisplayed, getCancelledIds } = await startActivity();

    await emitBackgroundEvent({
      type: EVENT_TYPE.dismissed,
      detail: { notification: getDisplayed() },
    });

    expect(getCancelledIds()).toEqual([NOTIFICATION_ID]);
  });

  it('can be removed', async () => {
    const { activities, getCancelledIds } = await startActivity();

    await activities.removeActivity('deployment-1');

    expect(getCancelledIds()).toEqual([NOTIFICATION_ID]);
  });
});

describe('an ended activity', () => {
  async function endActivity() {
    const adapter = await startActivity();
    await adapter.activities.endActivity(ENDED_ACTIVITY);
    return adapter;
  }

  it('shows the outcome and the duration until it expires', async () => {
    expect((await endActivity()).getDisplayed()).toMatchObject({
      id: NOTIFICATION_ID,
      body: 'Failed · Production · 1:24',
      android: { ongoing: false, showChronometer: false, timeoutAfter: 3 * MINUTE_MS },
    });
  });

  it('is not replaced by an unconfirmed one', async () => {
    expect((await endActivity()).getCancelledIds()).toEqual([NOTIFICATION_ID]);
  });

  it('is not listed', async () => {
    expect(await (await endActivity()).activities.listActivities()).toEqual([]);
  });
});

it.each([
  ['authorized', true],
  ['denied', false],
] as const)('can start an activity while notifications are %s: %s', async (status, expected) => {
  const { activities, nativeModule } = loadAdapter();
  const settings = { authorizationStatus: AUTHORIZATION[status] };
  nativeModule.getNotificationSettings.mockResolvedValue(settings);

  expect(await activities.canStartActivity()).toBe(expected);
});
