import type { Fetch } from '@/types/adapters/network';
import { ServerError } from '@/types/server-error';

import type { Bridge } from '../ipc/types';

/**
 * Has the main process send each request. Electron keeps a rejection's message, so the Coolify
 * client recognises a code such as `net::ERR_CERT_AUTHORITY_INVALID` in it.
 */
export function createShellFetch(request: Bridge['request']): Fetch {
  return async (url, { method, headers, body, signal }) => {
    signal.throwIfAborted();
    const requestId = crypto.randomUUID();
    signal.addEventListener('abort', () => void request('abortHttpRequest', { requestId }));
    const head = await request('sendHttpRequest', { requestId, url, method, headers, body });

    return {
      status: head.status,
      // `Headers` would throw for a value that Chromium decoded to characters beyond Latin-1.
      headers: { get: (name) => head.headers[name.toLowerCase()] ?? null },
      async text() {
        const received = await request('readHttpBody', { requestId });
        if (received.type === 'tooLarge') throw new ServerError({ kind: 'tooLarge' });
        return received.text;
      },
    };
  };
}
