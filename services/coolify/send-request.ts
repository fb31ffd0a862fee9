import { MAX_RESPONSE_BYTES } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import type { Fetch, HttpRequest, HttpResponse } from '@/types/adapters/network';
import { ServerError } from '@/types/server-error';

const HEADERS_TIMEOUT_MS = 10 * SECOND_MS;
/** Deployment rows carry whole logs, so a body can need much longer than its headers. */
const BODY_TIMEOUT_MS = 60 * SECOND_MS;

const MAX_CAUSE_DEPTH = 4;
const CERTIFICATE_ERROR_PATTERNS = [
  // The codes of Node and Electron.
  /CERT_|_CERT\b|UNABLE_TO_VERIFY_LEAF_SIGNATURE/,
  // Android.
  /CertPath|Trust anchor|Chain validation failed|Hostname \S+ not verified/,
  // iOS gives no code, only a description in one of the app's languages.
  /\b(certificate|Zertifikat)\b|\b(SSL|TLS)[ -](error|Fehler)\b/i,
];

export interface ReceivedResponse extends Pick<HttpResponse, 'status' | 'type' | 'headers'> {
  text: string;
  /** The device time at which the headers arrived. */
  receivedAtMs: number;
}

function describeError(error: unknown, depth = 0): string {
  if (typeof error !== 'object' || error === null || depth > MAX_CAUSE_DEPTH) return '';
  const { message, code, cause }: { message?: unknown; code?: unknown; cause?: unknown } = error;
  return `${message} ${code} ${describeError(cause, depth + 1)}`;
}

/** Keeps nothing of `error`, whose text can quote a request header. */
function toServerError(error: unknown): ServerError {
  if (error instanceof ServerError) return error;
  const description = describeError(error);
  const isUntrusted = CERTIFICATE_ERROR_PATTERNS.some((pattern) => pattern.test(description));
  return new ServerError({ kind: isUntrusted ? 'untrustedCertificate' : 'network' });
}

/** An abort signal is not enough: on Android it leaves a pending `text()` unsettled. */
function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ServerError({ kind: 'timeout' })), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > MAX_RESPONSE_BYTES) throw new ServerError({ kind: 'tooLarge' });
}

/** Sends one request without cookies, follows no redirect and reads the whole body. */
export async function sendRequest(
  fetch: Fetch,
  url: string,
  request: Pick<HttpRequest, 'method' | 'headers' | 'body'>,
): Promise<ReceivedResponse> {
  const controller = new AbortController();
  try {
    const response = await withTimeout(
      fetch(url, {
        ...request,
        signal: controller.signal,
        redirect: 'manual',
        credentials: 'omit',
      }),
      HEADERS_TIMEOUT_MS,
    );
    const receivedAtMs = Date.now();
    const { status, type, headers } = response;
    assertWithinSizeLimit(Number(headers.get('content-length')));
    const text = await withTimeout(response.text(), BODY_TIMEOUT_MS);
    // Coolify's JSON is ASCII, so its length is its size in bytes.
    assertWithinSizeLimit(text.length);
    return { status, type, headers, text, receivedAtMs };
  } catch (error) {
    controller.abort();
    throw toServerError(error);
  }
}
