import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';

type DiscardGuardProps = {
  hasUnsavedChanges: boolean;
};

/** Asks before Back, a swipe or a link closes the screen. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <ConfirmationDialog
      icon="create-outline"
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.cancel')}
      isDestructive
      onConfirm={() => discardChanges(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
