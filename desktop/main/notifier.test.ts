import { getLastResult } from '../test/fake-electron';
import { createTestComputer, startTestShell } from '../test/test-shell';

const CONTENT = {
  id: 'failed.d1',
  title: 'storefront failed to deploy',
  body: 'Production',
  target: { serverId: 's1', resourceUuid: 'r1', deploymentUuid: 'd1' },
};

async function showNotification() {
  const shell = await startTestShell();
  await shell.request('connect');
  await shell.request('showNotification', CONTENT);
  return { ...shell, notification: getLastResult(shell.electron.Notification) };
}

describe('notifications', () => {
  it('shows the title and the body', async () => {
    const { notification } = await showNotification();
    expect(notification.options).toMatchObject({ title: CONTENT.title, body: CONTENT.body });
    expect(notification.show).toHaveBeenCalled();
  });

  it('opens the popover at the target on a click', async () => {
    const { notification, request, events, window } = await showNotification();
    await request('hidePopover');
    notification.emit('click');
    expect(events).toContainEqual({ type: 'notificationClick', target: CONTENT.target });
    expect(window.isVisible()).toBe(true);
  });

  it('replaces the notification that has the same id', async () => {
    const { notification, request } = await showNotification();
    await request('showNotification', CONTENT);
    expect(notification.close).toHaveBeenCalled();
  });

  it('keeps a notification that has another id', async () => {
    const { notification, request } = await showNotification();
    await request('showNotification', { ...CONTENT, id: 'failed.d2' });
    expect(notification.close).not.toHaveBeenCalled();
  });

  it('reports a denied permission after the system refused a notification', async () => {
    const { notification, request } = await showNotification();
    notification.emit('failed');
    expect(await request('getNotificationPermission')).toBe('denied');
  });

  it('reports a granted permission again after opening the system settings', async () => {
    const { notification, request } = await showNotification();
    notification.emit('failed');
    await request('openNotificationSettings');
    expect(await request('getNotificationPermission')).toBe('granted');
  });

  it('reports a granted permission again once a later notification is shown', async () => {
    const { electron, notification, request } = await showNotification();
    notification.emit('failed');
    await request('showNotification', { ...CONTENT, id: 'failed.d2' });
    getLastResult(electron.Notification).emit('show');
    expect(await request('getNotificationPermission')).toBe('granted');
  });

  it('reports a denied permission on a system without notifications', async () => {
    const { electron, request } = await startTestShell(createTestComputer({ platform: 'linux' }));
    electron.Notification.isSupported.mockReturnValue(false);
    expect(await request('requestNotificationPermission')).toBe('denied');
  });
});
