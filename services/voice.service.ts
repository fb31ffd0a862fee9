import isEqual from 'fast-deep-equal';

import { getVoiceActionLink } from '@/domain/surfaces/voice-action';
import { buildVoiceStatus, listVoiceApps } from '@/domain/surfaces/voice-content';
import type { VoiceApp, VoiceStatus } from '@/types/voice';

import type { LinkService } from './link.service';
import { selectActiveServerState, selectServerStates } from './surfaces/server-states';
import {
  createSurfaceUpdater,
  type SurfaceDependencies,
  type SurfaceService,
} from './surfaces/surface-updater';

interface VoiceDependencies extends SurfaceDependencies {
  links: LinkService;
}

export function createVoiceService(dependencies: VoiceDependencies): SurfaceService {
  const { adapters, store, locale, links } = dependencies;
  const { voiceIntents, lifecycle } = adapters;
  let sentApps: VoiceApp[] | null = null;
  let sentStatus: VoiceStatus | null = null;

  async function updateVoiceIntents(): Promise<void> {
    if (!voiceIntents) return;
    const state = store.getState();
    const servers = selectServerStates(state);
    const apps = listVoiceApps(servers, state.favouriteKeys, locale.getLocale().t);
    const status = buildVoiceStatus(servers, selectActiveServerState(state), locale.getLocale());

    if (!isEqual(status, sentStatus)) await voiceIntents.setStatus(status);
    sentStatus = status;
    if (!isEqual(apps, sentApps)) await voiceIntents.setApps(apps);
    sentApps = apps;
  }

  function openPendingAction(): void {
    voiceIntents
      ?.takePendingAction()
      .then((pendingAction) => {
        const link = getVoiceActionLink(pendingAction, Date.now());
        if (link) links.openLink(link);
      })
      .catch((error: unknown) => console.warn('takePendingAction failed.', error));
  }

  const updater = createSurfaceUpdater(dependencies, updateVoiceIntents);
  return {
    ...updater,
    watchChanges() {
      updater.watchChanges();
      voiceIntents?.onPendingAction(openPendingAction);
      lifecycle.onForegroundChange(openPendingAction);
      // An intent that launches the app runs before JavaScript listens.
      openPendingAction();
    },
  };
}
