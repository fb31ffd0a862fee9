import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStateAppearance } from '@/components/status/state-appearance';
import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/theme';
import { shortenCommit } from '@/domain/deployments/deployments';
import { usePendingAction } from '@/hooks/use-actions';
import type { HistoryView } from '@/hooks/use-history';
import type { Resource } from '@/types/resource';

type StatusChipsProps = {
  resource: Resource;
  history: HistoryView;
};

function StateChip({ resource, history }: StatusChipsProps): ReactElement {
  const { t } = useTranslation();
  const pendingAction = usePendingAction(resource);
  const { state, icon, tone } = getStateAppearance(resource);
  if (pendingAction) {
    const label = t(`actions.pending.${pendingAction.type}`);
    return <Chip isSpinning icon="sync-outline" tone="accent" label={label} />;
  }
  // Coolify reports an app that was never deployed as exited.
  const isNeverDeployed = state === 'stopped' && history.isEmpty && !resource.lastDeployment;
  return (
    <Chip
      icon={icon}
      tone={state === 'stalled' ? 'warning' : tone}
      isSpinning={state === 'deploying'}
      label={isNeverDeployed ? t('detail.neverDeployed') : t(`status.state.${state}`)}
    />
  );
}

export function StatusChips({ resource, history }: StatusChipsProps): ReactElement {
  const { t } = useTranslation();
  const { health, branch, containerState } = resource;
  const { state } = getStateAppearance(resource);
  const liveCommit = history.liveDeployment?.commit;
  const commit = liveCommit && shortenCommit(liveCommit);
  // These states describe a deployment, and say nothing about the container.
  const isDeploymentState = ['deploying', 'stalled', 'deployFailed'].includes(state);
  const hasHealthChip = health === 'healthy' || (health === 'unhealthy' && isDeploymentState);

  return (
    <View style={styles.chips}>
      <StateChip resource={resource} history={history} />
      {isDeploymentState && containerState === 'exited' && (
        <Chip icon="pause-outline" label={t('status.state.stopped')} />
      )}
      {hasHealthChip && (
        <Chip
          icon="pulse-outline"
          tone={health === 'healthy' ? 'neutral' : 'danger'}
          label={t(`detail.health.${health}`)}
        />
      )}
      {branch !== null && (
        <Chip
          icon="git-branch-outline"
          label={branch}
          accessibilityLabel={t('detail.branch', { branch })}
        />
      )}
      {commit ? (
        <Chip
          variant="code"
          label={commit}
          accessibilityLabel={t('detail.currentCommit', { commit })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + SPACING.xxs },
});
