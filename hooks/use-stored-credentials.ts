import { useEffect, useState } from 'react';

import { toServerProblem } from '@/domain/server-problems';
import type { Credentials, Server } from '@/types/server';
import type { ServerProblem } from '@/types/server-error';

import { useServices } from './use-services';

type StoredCredentials =
  | { status: 'loading' }
  | { status: 'failed'; problem: ServerProblem; retry: () => void }
  /** `credentials` belong to `server` as it was read, and are absent without a token. */
  | { status: 'loaded'; server: Server; credentials?: Credentials };

/** Reads secure storage once. A synced edit of `server` does not replace a form in use. */
export function useStoredCredentials(server: Server): StoredCredentials {
  const { getCredentials } = useServices().credentials;
  const [state, setState] = useState<StoredCredentials>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    const retry = (): void => setState({ status: 'loading' });
    getCredentials(server).then(
      (found) => setState({ status: 'loaded', server, credentials: found ?? undefined }),
      (error: unknown) => setState({ status: 'failed', problem: toServerProblem(error), retry }),
    );
  }, [getCredentials, server, state.status]);

  return state;
}
