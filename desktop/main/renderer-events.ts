import { createEventQueue } from '@/adapters/event-queue';
import type { Unsubscribe } from '@/types/adapters/system';

import type { WebContents } from './electron-api';
import { EVENT_CHANNEL } from '../ipc/channels';
import type { SendEvent, ShellEvent } from '../ipc/types';

/** Holds events while no page listens: before it has loaded, and after a crash. */
export interface RendererEvents {
  send: SendEvent;
  connect(webContents: WebContents): void;
  disconnect(): void;
}

export function createRendererEvents(): RendererEvents {
  const queue = createEventQueue<ShellEvent>();
  let unsubscribe: Unsubscribe | undefined;
  return {
    send: queue.push,
    connect(webContents) {
      unsubscribe?.();
      unsubscribe = queue.subscribe((event) => webContents.send(EVENT_CHANNEL, event));
    },
    disconnect: () => unsubscribe?.(),
  };
}
