import type { Notification } from '@notifee/react-native';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { EVENT_TYPE, loadNotifee } from '@/test/support/load-notifee';

const TARGET = { serverId: 'server-1', resourceUuid: 'resource-1', deploymentUuid: 'deployment-1' };
const NOTIFICATION = { id: 'notification-1', data: TARGET };
const PRESS_EVENT = { type: EVENT_TYPE.press, detail: { notification: NOTIFICATION } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'] as const)('onTap on %s', (platform) => {
  let notifee: ReturnType<typeof loadNotifee>;
  let handler: jest.Mock;

  beforeEach(() => {
    notifee = loadNotifee(platform);
    handler = jest.fn();
  });

  it('delivers a foreground tap', () => {
    notifee.createScheduler().onTap(handler);

    notifee.emitForegroundEvent(PRESS_EVENT);

    expect(handler.mock.calls).toEqual([[TARGET]]);
  });

  it('holds a background tap until a handler is set', async () => {
    const scheduler = notifee.createScheduler();
    await notifee.emitBackgroundEvent(PRESS_EVENT);

    scheduler.onTap(handler);

    expect(handler.mock.calls).toEqual([[TARGET]]);
  });

  it('delivers the initial notification to the first subscription only', async () => {
    notifee.nativeModule.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    const scheduler = notifee.createScheduler();
    const unsubscribe = scheduler.onTap(handler);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    unsubscribe();
    scheduler.onTap(handler);
    await jest.advanceTimersByTimeAsync(0);

    expect(handler.mock.calls).toEqual([[TARGET]]);
  });

  it('delivers a tap once when its event follows the initial notification', async () => {
    notifee.nativeModule.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    notifee.createScheduler().onTap(handler);
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    notifee.emitForegroundEvent(PRESS_EVENT);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('delivers a tap once when its event long precedes the subscription', async () => {
    notifee.nativeModule.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    const scheduler = notifee.createScheduler();
    await notifee.emitBackgroundEvent(PRESS_EVENT);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    scheduler.onTap(handler);
    await jest.advanceTimersByTimeAsync(0);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('delivers a later tap on the same notification', async () => {
    notifee.createScheduler().onTap(handler);
    notifee.emitForegroundEvent(PRESS_EVENT);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    notifee.emitForegroundEvent(PRESS_EVENT);

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('reads absent uuids as null', () => {
    notifee.createScheduler().onTap(handler);

    const notification = { id: 'summary', data: { serverId: 'server-1' } };
    notifee.emitForegroundEvent({ ...PRESS_EVENT, detail: { notification } });

    expect(handler).toHaveBeenCalledWith({
      serverId: 'server-1',
      resourceUuid: null,
      deploymentUuid: null,
    });
  });

  it.each<Notification['data']>([
    undefined,
    {},
    { serverId: 7 },
    { serverId: 'server-1', deploymentUuid: {} },
  ])('ignores a tap whose data is %j', (data) => {
    notifee.createScheduler().onTap(handler);

    notifee.emitForegroundEvent({ ...PRESS_EVENT, detail: { notification: { id: 'a', data } } });

    expect(handler).not.toHaveBeenCalled();
  });

  it('ignores a dismissal', () => {
    notifee.createScheduler().onTap(handler);

    notifee.emitForegroundEvent({ ...PRESS_EVENT, type: EVENT_TYPE.dismissed });

    expect(handler).not.toHaveBeenCalled();
  });

  it('shares background events with another listener', async () => {
    notifee.createScheduler().onTap(handler);
    const otherListener = jest.fn();
    jest
      .requireActual<typeof import('./notifee-events')>('./notifee-events')
      .addNotifeeEventListener(otherListener);

    await notifee.emitBackgroundEvent(PRESS_EVENT);

    expect(handler).toHaveBeenCalledTimes(1);
    expect(otherListener).toHaveBeenCalledTimes(1);
  });
});
