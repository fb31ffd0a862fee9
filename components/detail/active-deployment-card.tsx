import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhaseBar } from '@/components/status/phase-bar';
import { ElapsedText } from '@/components/status/time-text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SpinningIcon } from '@/components/ui/spinning-icon';
import { SPACING } from '@/constants/theme';
import { describeDeploymentKind, getDeploymentTitle } from '@/domain/text/detail-text';
import { describePhase } from '@/domain/text/resource-text';
import { usePendingAction } from '@/hooks/use-actions';
import { useCoolify } from '@/hooks/use-coolify';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { ActiveDeployment } from '@/types/deployment';
import type { Resource } from '@/types/resource';
import type { Server } from '@/types/server';
import { formatDuration } from '@/utils/format-time';
import { joinLabels } from '@/utils/join-labels';

import { CommitText } from './commit-text';

type ActiveDeploymentCardProps = {
  resource: Resource;
  server: Server;
  deployment: ActiveDeployment;
  usualSeconds: number | null;
  onOpenLog: () => void;
  onCancel: () => void;
};

function ProgressIcon({ deployment }: Pick<ActiveDeploymentCardProps, 'deployment'>): ReactElement {
  if (deployment.isStalled) return <Icon name="hourglass-outline" color="warning" />;
  if (deployment.status === 'queued') return <Icon name="time-outline" color="accent" />;
  return <SpinningIcon name="sync-outline" color="accent" />;
}

export function ActiveDeploymentCard(props: ActiveDeploymentCardProps): ReactElement {
  const { resource, server, deployment, usualSeconds, onOpenLog, onCancel } = props;
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const pendingAction = usePendingAction(resource);
  const { canCancel, pageUrl } = useCoolify(resource, server);
  const { uuid, kind, commit, trigger, isStalled } = deployment;
  const color = isStalled ? 'warning' : 'accent';
  const isCancelling = pendingAction?.type === 'cancel' && pendingAction.deploymentUuid === uuid;
  const details = joinLabels(
    describeDeploymentKind(deployment, t),
    t(`detail.history.trigger.${trigger}`),
    usualSeconds !== null &&
      kind === 'deploy' &&
      !isStalled &&
      t('status.usually', { duration: formatDuration(usualSeconds) }),
  );

  return (
    <Card tone={isStalled ? 'warning' : 'accent'}>
      <ListRow
        title={getDeploymentTitle(deployment, t)}
        leading={<ProgressIcon deployment={deployment} />}
        subtitle={
          <>
            <AppText variant="secondaryStrong" color={color}>
              {isStalled ? t('status.state.stalled') : describePhase(deployment, t)}
            </AppText>
            {' · '}
            <CommitText commit={commit} />
            {details}
          </>
        }
        value={<ElapsedText serverId={server.id} deployment={deployment} color={color} />}
      />
      <View style={styles.body}>
        {isStalled ? (
          <AppText variant="secondary" color="warning">
            {t('detail.active.stalled')}
          </AppText>
        ) : (
          <PhaseBar deployment={deployment} />
        )}
        {!canCancel && (
          <AppText variant="secondary" color="textSecondary">
            {t('detail.active.cancelUnsupported')}
          </AppText>
        )}
        <View style={styles.buttons}>
          <Button
            variant="onTint"
            size="compact"
            style={styles.button}
            label={t('detail.active.viewLog')}
            onPress={onOpenLog}
          />
          <Button
            variant="onTint"
            size="compact"
            style={styles.button}
            label={t(canCancel ? 'actions.label.cancel' : 'detail.active.cancelInCoolify')}
            isLoading={isCancelling}
            isDisabled={pendingAction !== undefined && !isCancelling}
            onPress={canCancel ? onCancel : () => openUrl(pageUrl)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingHorizontal: SPACING.rowInset, paddingBottom: SPACING.rowInset },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
