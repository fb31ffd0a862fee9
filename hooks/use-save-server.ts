import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { toServerProblem } from '@/domain/server-problems';
import type { ServerDraft } from '@/types/server';
import type { ServerProblem } from '@/types/server-error';

import { useServices } from './use-services';

interface SaveServer {
  isSaved: boolean;
  saveProblem: ServerProblem | null;
  saveDraft: (draft: ServerDraft) => Promise<void>;
}

/** Updates `serverId`, or adds a server without it, and then shows the Overview. */
export function useSaveServer(serverId?: string): SaveServer {
  const navigation = useNavigation();
  const { servers } = useServices();
  const [isSaved, setIsSaved] = useState(false);
  const [saveProblem, setSaveProblem] = useState<ServerProblem | null>(null);
  /** A ref, because a second tap can arrive before the next render. */
  const hasStarted = useRef(false);

  // An effect runs after the editor has stopped guarding its changes.
  useEffect(() => {
    if (isSaved) navigation.dispatch(StackActions.popTo('Home', { screen: 'Overview' }));
  }, [isSaved, navigation]);

  async function saveDraft(draft: ServerDraft): Promise<void> {
    if (hasStarted.current) return;
    hasStarted.current = true;
    Keyboard.dismiss();
    setSaveProblem(null);
    try {
      await servers.saveServer(draft, serverId);
      setIsSaved(true);
    } catch (error) {
      hasStarted.current = false;
      setSaveProblem(toServerProblem(error));
    }
  }

  return { isSaved, saveProblem, saveDraft };
}
