import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { createAction, isActionAvailable } from '@/domain/resources/available-actions';
import type { Action } from '@/types/action';
import type { RootScreenProps } from '@/types/navigation';
import type { Resource } from '@/types/resource';

type DetailProps = RootScreenProps<'ResourceDetail'>;

interface Confirmation {
  /** The action that the dialog asks about. Null while it is closed. */
  action: Action | null;
  open(action: Action): void;
  close(): void;
}

/** The detail screen's dialog, which its buttons open and so does its `confirm` parameter. */
export function useConfirmation(resource: Resource): Confirmation {
  const navigation = useNavigation<DetailProps['navigation']>();
  const { confirm } = useRoute<DetailProps['route']>().params;
  const [action, setAction] = useState<Action | null>(null);
  const [handledConfirm, setHandledConfirm] = useState<typeof confirm>();

  if (confirm !== handledConfirm) {
    setHandledConfirm(confirm);
    if (confirm && isActionAvailable(resource, confirm)) setAction(createAction(confirm));
  }

  // The parameter is removed, so that the same link can open the dialog again.
  useEffect(() => {
    if (confirm) navigation.setParams({ confirm: undefined });
  }, [confirm, navigation]);

  // A modal would stay above a screen that a notification opens.
  useEffect(() => navigation.addListener('blur', () => setAction(null)), [navigation]);

  return { action, open: setAction, close: () => setAction(null) };
}
