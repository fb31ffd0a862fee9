import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { buildResourcePageUrl } from '@/services/coolify/coolify-pages';
import type { LogReference, LogSession } from '@/services/log.service';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';

import { useOpenUrl } from './use-open-url';
import { useServices } from './use-services';

/**
 * The session is open while its screen has the focus, so it reads again after the token was edited.
 * A different `reference` needs a new component.
 */
export function useLogSession(reference: LogReference): LogSession {
  const { logs } = useServices();
  const [session] = useState(() => logs.createSession(reference));
  useFocusEffect(
    useCallback(() => {
      session.open();
      return session.close;
    }, [session]),
  );
  return session;
}

/** Opens Coolify's own page for a deployment's log, or else for the runtime log. */
export function useOpenLogPage(
  { baseUrl }: Server,
  resource: Resource,
  deploymentUuid?: string,
): () => void {
  const openUrl = useOpenUrl();
  const pageSegments = deploymentUuid === undefined ? ['logs'] : ['deployment', deploymentUuid];
  return () => openUrl(buildResourcePageUrl(baseUrl, resource, ...pageSegments));
}
