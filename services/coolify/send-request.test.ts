import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import { createRecordingClient } from '@/test/support/coolify-responses';
import type { HttpResponse } from '@/types/adapters/network';
import { delay } from '@/utils/delay';

const neverSettled = new Promise<never>(() => {});

function createResponse(text: HttpResponse['text'], headers?: HeadersInit): HttpResponse {
  return { status: 200, headers: new Headers(headers), text };
}

describe('timeouts', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['headers', 10, () => neverSettled],
    ['a complete body', 60, () => createResponse(() => neverSettled)],
  ])('aborts a request without %s after %i s', async (_part, timeoutSeconds, respond) => {
    const { client, requests } = createRecordingClient(respond);
    const onError = jest.fn();
    client.getVersion().catch(onError);

    await jest.advanceTimersByTimeAsync(timeoutSeconds * SECOND_MS - 1);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
    expect(requests[0]?.signal.aborted).toBe(true);
  });

  it('gives the body its 60 s after late headers', async () => {
    const readSlowly = () => delay(59 * SECOND_MS).then(() => '4.7.13');
    const { client } = createRecordingClient(() =>
      delay(9 * SECOND_MS).then(() => createResponse(readSlowly)),
    );

    const version = client.getVersion();
    await jest.advanceTimersByTimeAsync(68 * SECOND_MS);

    expect(await version).toBe('4.7.13');
  });

  it('leaves no timer after a response', async () => {
    const { client } = createRecordingClient(() => createResponse(async () => '4.7.13'));

    await client.getVersion();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the size limit', () => {
  it('aborts a response that declares a larger body, without reading it', async () => {
    const readText = jest.fn();
    const headers = { 'Content-Length': String(MAX_RESPONSE_BYTES + 1) };
    const { client, requests } = createRecordingClient(() => createResponse(readText, headers));

    await expect(client.getDeployment('d1')).rejects.toMatchObject({ kind: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
    expect(requests[0]?.signal.aborted).toBe(true);
  });

  it('refuses a larger body of undeclared size', async () => {
    const readText = async () => ' '.repeat(MAX_RESPONSE_BYTES + 1);
    const { client } = createRecordingClient(() => createResponse(readText));

    await expect(client.getDeployment('d1')).rejects.toMatchObject({ kind: 'tooLarge' });
  });
});

describe('connection errors', () => {
  function getVersionWithError(error: unknown) {
    return createRecordingClient(() => Promise.reject(error)).client.getVersion();
  }

  it.each([
    ['iOS', 'The certificate for this server is invalid. You might be connecting to a server'],
    ['iOS', 'An SSL error has occurred and a secure connection to the server cannot be made.'],
    ['iOS', 'A TLS error caused the secure connection to fail.'],
    ['iOS', 'Das Zertifikat für diesen Server ist ungültig.'],
    ['iOS', 'Ein SSL-Fehler ist aufgetreten.'],
    ['Android', 'CertPathValidatorException: Trust anchor for certification path not found.'],
    ['Android', 'javax.net.ssl.SSLHandshakeException: Chain validation failed'],
    ['Android', 'SSLPeerUnverifiedException: Hostname coolify.example.com not verified:'],
    ['Electron', 'net::ERR_CERT_AUTHORITY_INVALID'],
  ])('reports an untrusted certificate for the %s error %p', async (_platform, message) => {
    await expect(getVersionWithError(new Error(`fetch failed: ${message}`))).rejects.toMatchObject({
      kind: 'untrustedCertificate',
    });
  });

  it.each([
    'DEPTH_ZERO_SELF_SIGNED_CERT',
    'CERT_HAS_EXPIRED',
    'ERR_TLS_CERT_ALTNAME_INVALID',
    'UNABLE_TO_VERIFY_LEAF_SIGNATURE',
  ])("reports an untrusted certificate for Node's cause %s", async (code) => {
    const error = new TypeError('fetch failed', { cause: { code } });

    await expect(getVersionWithError(error)).rejects.toMatchObject({
      kind: 'untrustedCertificate',
    });
  });

  it.each([
    new Error('fetch failed: The Internet connection appears to be offline.'),
    new Error('fetch failed: SSLException: Read error: ssl=0x7b: Connection reset by peer'),
    new Error('fetch failed: Unable to resolve host "certs.example.com"'),
    new TypeError('Failed to fetch'),
    undefined,
  ])('reports a network error for %p', async (error) => {
    await expect(getVersionWithError(error)).rejects.toMatchObject({ kind: 'network' });
  });

  it('reports a connection that drops during the body as a network error', async () => {
    const readText = () => Promise.reject(new TypeError('terminated'));
    const { client } = createRecordingClient(() => createResponse(readText));

    await expect(client.listHosts()).rejects.toMatchObject({ kind: 'network' });
  });
});
