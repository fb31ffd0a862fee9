import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';

type DeleteServerButtonProps = {
  serverName: string;
  /** Called after the confirmation. */
  onDelete: () => void;
};

export function DeleteServerButton({
  serverName,
  onDelete,
}: DeleteServerButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        variant="text"
        color="danger"
        icon="trash-outline"
        label={t('editor.delete.action')}
        onPress={openDialog}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon="trash-outline"
          title={t('editor.delete.title', { name: serverName })}
          message={t('editor.delete.message')}
          confirmLabel={t('editor.delete.confirm')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
