import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';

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

/** Outlasts a screen's push and a modal's dismissal, during which iOS can refuse to present. */
const LINKED_DIALOG_DELAY_MS = 500;

/** The detail screen's dialog, which its buttons open and so does its `confirm` parameter. */
export function useConfirmation(resource: Resource): Confirmation {
  const navigation = useNavigation<DetailProps['navigation']>();
  const { confirm } = useRoute<DetailProps['route']>().params;
  const [action, setAction] = useState<Action | null>(null);
  const isAvailable = confirm !== undefined && isActionAvailable(resource, confirm);

  useFocusEffect(
    useCallback(() => {
      if (!confirm) return undefined;
      const timer = setTimeout(() => {
        // The parameter is removed, so that returning to the screen does not open the dialog again.
        navigation.setParams({ confirm: undefined });
        if (isAvailable) setAction(createAction(confirm));
      }, LINKED_DIALOG_DELAY_MS);
      return () => clearTimeout(timer);
    }, [confirm, isAvailable, navigation]),
  );

  return { action, open: setAction, close: () => setAction(null) };
}
