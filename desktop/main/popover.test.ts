import { createTestComputer, startTestShell } from '../test/test-shell';

afterEach(() => jest.useRealTimers());

describe('popover', () => {
  it('opens below the icon on a click', async () => {
    const { tray, window, request } = await startTestShell();
    await request('hidePopover');
    tray.emit('click');
    expect(window.isVisible()).toBe(true);
    expect(window.setBounds).toHaveBeenLastCalledWith({ x: 815, y: 30, width: 400, height: 680 });
  });

  it('hides on a click while it is open', async () => {
    const { tray, window } = await startTestShell();
    tray.emit('click');
    expect(window.isVisible()).toBe(false);
  });

  it('hides when it loses the focus', async () => {
    const { window } = await startTestShell();
    window.emit('blur');
    expect(window.isVisible()).toBe(false);
  });

  it('stays hidden after the click that took its focus', async () => {
    jest.useFakeTimers();
    const { tray, window } = await startTestShell();
    window.emit('blur');
    tray.emit('click');
    expect(window.isVisible()).toBe(false);
  });

  it('opens on a later click after it lost the focus', async () => {
    jest.useFakeTimers();
    const { tray, window } = await startTestShell();
    window.emit('blur');
    jest.advanceTimersByTime(1_000);
    tray.emit('click');
    expect(window.isVisible()).toBe(true);
  });

  it('stays open while the save dialog has the focus', async () => {
    const { electron, window, request } = await startTestShell();
    electron.dialog.showSaveDialog.mockImplementation(async () => {
      window.emit('blur');
      return { canceled: true, filePath: '' };
    });
    await request('saveTextFile', { fileName: 'log.txt', text: '' });
    expect(window.isVisible()).toBe(true);
  });

  it('hides on blur again after a save dialog has failed', async () => {
    const { electron, window, request } = await startTestShell();
    electron.dialog.showSaveDialog.mockRejectedValue(new Error('No dialog.'));
    await expect(request('saveTextFile', { fileName: 'log.txt', text: '' })).rejects.toThrow();
    window.emit('blur');
    expect(window.isVisible()).toBe(false);
  });

  it('hides instead of closing, so that polling continues', async () => {
    const { window } = await startTestShell();
    const event = { preventDefault: jest.fn() };
    window.emit('close', event);
    expect(event.preventDefault).toHaveBeenCalled();
    expect(window.isVisible()).toBe(false);
  });

  it('closes when the app quits', async () => {
    const { electron, window } = await startTestShell();
    const event = { preventDefault: jest.fn() };
    electron.app.emit('before-quit');
    window.emit('close', event);
    expect(event.preventDefault).not.toHaveBeenCalled();
  });

  it.each([
    ['darwin', 1],
    ['win32', 0],
  ] as const)('on %s hides the whole app %d times', async (platform, callCount) => {
    const { electron, request } = await startTestShell(createTestComputer({ platform }));
    await request('hidePopover');
    expect(electron.app.hide).toHaveBeenCalledTimes(callCount);
  });
});
