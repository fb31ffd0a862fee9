import type { ClientRequestConstructorOptions } from 'electron';
import { EventEmitter } from 'node:events';

import type { FakeFetch } from '@/dev/fake-coolify/transport';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Emits the events of Electron's `ClientRequest` for the response that `fetch` gives. */
export class FakeClientRequest extends EventEmitter {
  readonly controller = new AbortController();

  constructor(
    readonly options: ClientRequestConstructorOptions,
    private readonly fetch: FakeFetch,
  ) {
    super();
    // Throws for an invalid header and quotes its value, as Electron does.
    new Headers(this.getHeaders());
  }

  end(body?: string): void {
    this.transfer(body).catch((error: unknown) => {
      if (!this.controller.signal.aborted) this.emit('error', error);
    });
  }

  abort(): void {
    this.controller.abort();
  }

  private getHeaders(): Record<string, string> {
    const entries = Object.entries(this.options.headers ?? {});
    return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
  }

  private async transfer(body?: string): Promise<void> {
    const { url = '', method } = this.options;
    const { signal } = this.controller;
    const response = await this.fetch(url, { method, headers: this.getHeaders(), body, signal });
    const headers = Object.fromEntries(response.headers);
    if (REDIRECT_STATUSES.includes(response.status)) {
      this.emit('redirect', response.status, method, headers.location, headers);
      return;
    }

    const message = Object.assign(new EventEmitter(), { statusCode: response.status, headers });
    this.emit('response', message);
    const sink = new WritableStream({
      write: (chunk) => void message.emit('data', Buffer.from(chunk)),
    });
    try {
      await response.body?.pipeTo(sink, { signal });
      message.emit('end');
    } catch (error) {
      if (!signal.aborted) message.emit('error', error);
    }
  }
}
