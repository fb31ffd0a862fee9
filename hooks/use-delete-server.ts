import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem } from '@/domain/problem-text';
import { toServerProblem } from '@/domain/server-problems';
import type { Server } from '@/types/server';

import { useServices } from './use-services';
import { useToast } from './use-toast';

interface DeleteServer {
  isDeleting: boolean;
  deleteServer: (server: Server) => Promise<void>;
}

/** Reports the result in a toast, and closes the screen after a deletion. */
export function useDeleteServer(): DeleteServer {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { servers } = useServices();
  const showToast = useToast();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'deleted'>('idle');

  // It does not run after the last server, since Onboarding has then replaced the screen.
  useEffect(() => {
    if (status === 'deleted') navigation.goBack();
  }, [status, navigation]);

  async function deleteServer({ id, name }: Server): Promise<void> {
    setStatus('deleting');
    try {
      await servers.deleteServer(id);
      setStatus('deleted');
      showToast({ kind: 'success', title: t('editor.delete.done', { name }) });
    } catch (error) {
      setStatus('idle');
      showToast({ kind: 'error', ...describeProblem(toServerProblem(error), t) });
    }
  }

  return { isDeleting: status !== 'idle', deleteServer };
}
