import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AgeText } from '@/components/status/time-text';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconProps } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import {
  describeDeploymentKind,
  describeEnding,
  getDeploymentTitle,
} from '@/domain/text/detail-text';
import { useScaledWidth } from '@/hooks/use-window-layout';
import type { Deployment } from '@/types/deployment';
import { joinLabels } from '@/utils/join-labels';

import { CommitText } from './commit-text';

type DeploymentRowProps = {
  serverId: string;
  /** One that has ended. */
  deployment: Deployment;
  isLive?: boolean;
  onPress?: () => void;
};

/** In a narrower window the text needs the chevron's space. */
const MIN_CHEVRON_WIDTH = 375;

function getOutcomeIcon({ status }: Deployment): IconProps {
  if (status === 'failed') return { name: 'close-circle', color: 'danger' };
  const name = status === 'cancelled' ? 'remove-circle-outline' : 'checkmark-circle-outline';
  return { name, color: 'textSecondary' };
}

export function DeploymentRow(props: DeploymentRowProps): ReactElement {
  const { serverId, deployment, isLive = false, onPress } = props;
  const { t } = useTranslation();
  const hasRoomForChevron = useScaledWidth() >= MIN_CHEVRON_WIDTH;
  const { status, commit, trigger, startedAt, finishedAt } = deployment;
  const marks = joinLabels(
    isLive && t('detail.history.live'),
    describeDeploymentKind(deployment, t),
  );
  // The subtitle names the other outcomes, and has only the duration for this one.
  const iconLabel = status === 'finished' ? t('detail.history.finished') : undefined;

  return (
    <ListRow
      testID="deployment-row"
      hasChevron={onPress !== undefined && hasRoomForChevron}
      title={getDeploymentTitle(deployment, t)}
      leading={
        <View aria-label={iconLabel}>
          <Icon {...getOutcomeIcon(deployment)} />
        </View>
      }
      subtitle={
        <>
          <CommitText commit={commit} />
          {marks !== '' && (
            <>
              <AppText variant="secondaryStrong">{marks}</AppText>
              {' · '}
            </>
          )}
          {joinLabels(describeEnding(deployment, t), t(`detail.history.trigger.${trigger}`))}
        </>
      }
      value={<AgeText serverId={serverId} timestamp={finishedAt ?? startedAt} />}
      onPress={onPress}
    />
  );
}
