import { createEventQueue } from '@/adapters/event-queue';
import { isAppLinkUrl } from '@/domain/links';

import type { ElectronApi } from './electron-api';

/** A request to show the popover, with the `pierlight://` link to open in it, if there is one. */
interface OpenRequest {
  url?: string;
}

/**
 * Collects the ways in which the system opens the app. Call it before the `ready` event, because
 * macOS reports a launching link earlier. The returned function takes the listener.
 */
export function collectOpenRequests(
  app: ElectronApi['app'],
  argv: string[],
): (listener: (request: OpenRequest) => void) => void {
  const requests = createEventQueue<OpenRequest>();
  // Windows and Linux pass a link as an argument.
  const launchUrl = argv.find(isAppLinkUrl);
  if (launchUrl !== undefined) requests.push({ url: launchUrl });

  app.on('open-url', (event, url) => {
    event.preventDefault();
    requests.push({ url });
  });
  app.on('second-instance', (_event, secondArgv) => {
    requests.push({ url: secondArgv.find(isAppLinkUrl) });
  });
  return requests.subscribe;
}
