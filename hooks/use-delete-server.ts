import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toServerProblem } from '@/domain/server-problems';
import { describeProblem } from '@/domain/text/problem-text';

import { useServices } from './use-services';
import { useToast } from './use-toast';

interface DeleteServer {
  isDeleting: boolean;
  deleteServer: (serverId: string) => Promise<void>;
}

/** Closes the screen after a deletion, and reports a failure in a toast. */
export function useDeleteServer(): DeleteServer {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { servers } = useServices();
  const showToast = useToast();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'deleted'>('idle');

  // An effect runs after the editor has stopped guarding its changes.
  useEffect(() => {
    if (status === 'deleted') navigation.goBack();
  }, [status, navigation]);

  async function deleteServer(serverId: string): Promise<void> {
    setStatus('deleting');
    try {
      await servers.deleteServer(serverId);
      setStatus('deleted');
    } catch (error) {
      setStatus('idle');
      showToast({ kind: 'error', ...describeProblem(toServerProblem(error), t) });
    }
  }

  return { isDeleting: status !== 'idle', deleteServer };
}
