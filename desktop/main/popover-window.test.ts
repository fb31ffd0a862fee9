import { startTestShell } from '../test/test-shell';

describe('popover window', () => {
  it('isolates and sandboxes the page', async () => {
    const { window } = await startTestShell();
    const expected = { contextIsolation: true, sandbox: true, nodeIntegration: false };
    expect(window.options.webPreferences).toMatchObject(expected);
  });

  it('does not throttle the timers of the hidden page', async () => {
    const { window } = await startTestShell();
    expect(window.options.webPreferences?.backgroundThrottling).toBe(false);
  });

  it('blocks navigation', async () => {
    const { window } = await startTestShell();
    const event = { preventDefault: jest.fn() };
    window.webContents.emit('will-navigate', event);
    expect(event.preventDefault).toHaveBeenCalled();
  });

  it('denies new windows', async () => {
    const { window } = await startTestShell();
    const handler = window.webContents.setWindowOpenHandler.mock.lastCall?.[0];
    expect(handler?.()).toEqual({ action: 'deny' });
  });

  it('denies permission requests', async () => {
    const { electron, window } = await startTestShell();
    const [handler] = electron.session.defaultSession.setPermissionRequestHandler.mock.lastCall;
    const respond = jest.fn();
    handler(window.webContents, 'geolocation', respond);
    expect(respond).toHaveBeenCalledWith(false);
  });

  it('leaves the spellchecker without a language to download', async () => {
    const { electron } = await startTestShell();
    expect(electron.session.defaultSession.setSpellCheckerLanguages).toHaveBeenCalledWith([]);
  });
});
