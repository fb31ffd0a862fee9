import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ConfirmationDialog } from '@/components/ui/confirmation-dialog';
import { ToggleRow } from '@/components/ui/toggle-row';
import { describeConfirmation } from '@/domain/text/action-text';
import { describeEnvironment } from '@/domain/text/detail-text';
import { useRunAction } from '@/hooks/use-actions';
import { useCoolify } from '@/hooks/use-coolify';
import type { Action } from '@/types/action';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';

import { ACTION_ICONS } from './action-icons';

type ActionDialogProps = {
  resource: Resource;
  server: Server;
  action: Action;
  onClose: () => void;
  /** Called after `onClose` when the user has confirmed. */
  onConfirmed?: () => void;
};

/** Asks for confirmation and then runs the action. No action is sent from anywhere else. */
export function ActionDialog(props: ActionDialogProps): ReactElement {
  const { resource, server, action, onClose, onConfirmed } = props;
  const { t } = useTranslation();
  const runAction = useRunAction(resource);
  const warning = useCoolify(resource, server).findWarning(action.type);
  const [skipBuildCache, setSkipBuildCache] = useState(false);
  const { type } = action;
  const { title, beforeServer, afterServer } = describeConfirmation(action, resource, t);

  function confirmAction(): void {
    void runAction(type === 'redeploy' ? { type, skipBuildCache } : action);
    onClose();
    onConfirmed?.();
  }

  return (
    <ConfirmationDialog
      icon={ACTION_ICONS[type]}
      title={title}
      message={
        <>
          {beforeServer}
          <AppText variant="bodyStrong">{server.name}</AppText>
          {afterServer}
        </>
      }
      confirmLabel={t(`actions.label.${type}`)}
      cancelLabel={type === 'cancel' ? t('actions.keepDeploying') : undefined}
      isDestructive={type === 'stop' || type === 'cancel'}
      onConfirm={confirmAction}
      onCancel={onClose}
    >
      {resource.environment && (
        <View style={styles.environment}>
          <Chip icon="layers-outline" label={describeEnvironment(resource.environment)} />
        </View>
      )}
      {type === 'redeploy' && (
        <Card>
          <ToggleRow
            title={t('actions.skipBuildCache')}
            isOn={skipBuildCache}
            onChange={setSkipBuildCache}
          />
        </Card>
      )}
      {warning && <Banner icon="warning-outline" title={t(`actions.warning.${warning}`)} />}
    </ConfirmationDialog>
  );
}

const styles = StyleSheet.create({
  environment: { alignItems: 'center' },
});
