import { REQUEST_CHANNEL } from '../ipc/channels';
import { REQUEST_SCHEMAS } from '../ipc/request-schemas';
import { startTestShell } from '../test/test-shell';

const HTTP_REQUEST = {
  requestId: '0b0f6f0e-5a57-4c43-9d6b-0c0a4d1f8e11',
  url: 'https://coolify.example.com/api/v1/version',
  method: 'GET',
  headers: {},
};

describe('sender validation', () => {
  it.each([
    ['another window', { sender: {} }],
    ['another origin', { senderFrame: { origin: 'https://example.com', parent: null } }],
    ['a child frame', { senderFrame: { origin: 'app://pierlight', parent: {} } }],
    ['a frame that has navigated away', { senderFrame: null }],
  ])('refuses %s', async (_name, overrides) => {
    const { invoke, pageEvent } = await startTestShell();
    const result = invoke(REQUEST_CHANNEL, ['connect'], { ...pageEvent, ...overrides });
    await expect(result).rejects.toThrow("not the popover's top frame");
  });
});

describe('payload validation', () => {
  it.each(['readFile', 'constructor', 7, undefined])(
    'refuses the request name %p',
    async (name) => {
      const { invoke } = await startTestShell();
      await expect(invoke(REQUEST_CHANNEL, [name])).rejects.toThrow('Invalid option');
    },
  );

  it.each(Object.keys(REQUEST_SCHEMAS))('refuses a malformed payload for %s', async (name) => {
    const { invoke } = await startTestShell();
    const result = invoke(REQUEST_CHANNEL, [name, { unexpected: true }]);
    await expect(result).rejects.toThrow(`Invalid payload for "${name}"`);
  });

  it.each([
    ['sendHttpRequest', { ...HTTP_REQUEST, url: 'http://coolify.example.com/api/v1/version' }],
    ['sendHttpRequest', { ...HTTP_REQUEST, method: 'DELETE' }],
    ['sendHttpRequest', { ...HTTP_REQUEST, redirect: 'follow' }],
    ['openExternalUrl', { url: 'http://example.com' }],
    ['openExternalUrl', { url: 'file:///notes.txt' }],
    ['openExternalUrl', { url: 'https://' }],
    ['getSecret', { key: '../settings' }],
    ['deleteSecret', { key: '..' }],
    ['saveTextFile', { fileName: '../log.txt', text: '' }],
    ['setMenuBarStatus', { icon: '../icon', tooltip: '' }],
    ['setMenuLabels', { quit: 'Quit' }],
  ])('refuses %s with %j', async (name, payload) => {
    const { invoke } = await startTestShell();
    await expect(invoke(REQUEST_CHANNEL, [name, payload])).rejects.toThrow('Invalid payload');
  });

  it('does not quote a refused secret in the error', async () => {
    const { request } = await startTestShell();
    const error = await request('setSecret', { key: '', value: '1|s3cret' }).catch(String);
    expect(error).toContain('Invalid payload');
    expect(error).not.toContain('s3cret');
  });
});
