import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { serverFormSchema } from '@/domain/server-form/server-form';
import { toServerProblem } from '@/domain/server-problems';
import type { ConnectionReport } from '@/types/server-client';
import type { ServerProblem } from '@/types/server-error';

import type { ServerForm } from './use-server-form';
import { useServices } from './use-services';

export type ConnectionTestState =
  | { status: 'testing' }
  | { status: 'connected'; report: ConnectionReport }
  | { status: 'failed'; problem: ServerProblem };

interface ConnectionTest {
  /** Null until a test starts, and again after any field changes. */
  testState: ConnectionTestState | null;
  startTest: () => Promise<void>;
  discardResult: () => void;
}

/** A server can be tested before it has a name. */
const credentialFieldsSchema = serverFormSchema.in.omit({ name: true });
const CREDENTIAL_FIELD_NAMES = credentialFieldsSchema.keyof().options;

export function useConnectionTest({ getValues, subscribe, trigger }: ServerForm): ConnectionTest {
  const { servers, adapters } = useServices();
  const [testState, setTestState] = useState<ConnectionTestState | null>(null);
  /** Increases with each edit and each test, so that an outdated result can be recognised. */
  const revision = useRef(0);

  const discardResult = useCallback(() => {
    revision.current += 1;
    setTestState(null);
  }, []);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: discardResult }),
    [discardResult, subscribe],
  );

  async function requestResult(): Promise<ConnectionTestState> {
    const { address: origin, token, extraHeaders } = credentialFieldsSchema.parse(getValues());
    try {
      const report = await servers.testCredentials({ origin, token, extraHeaders });
      return { status: 'connected', report };
    } catch (error) {
      return { status: 'failed', problem: toServerProblem(error) };
    }
  }

  async function startTest(): Promise<void> {
    if (!(await trigger(CREDENTIAL_FIELD_NAMES, { shouldFocus: true }))) return;
    Keyboard.dismiss();
    revision.current += 1;
    const testedRevision = revision.current;
    setTestState({ status: 'testing' });
    const result = await requestResult();
    if (revision.current !== testedRevision) return;
    adapters.haptics?.play(result.status === 'connected' ? 'success' : 'error');
    setTestState(result);
  }

  return { testState, startTest, discardResult };
}
