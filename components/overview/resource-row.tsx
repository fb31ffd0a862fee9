import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouriteButton } from '@/components/status/favourite-button';
import { PhaseBar } from '@/components/status/phase-bar';
import { getStateAppearance } from '@/components/status/state-appearance';
import { AgeText, ElapsedText } from '@/components/status/time-text';
import { CardSegment } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import type { Resource } from '@/types/resource';

import { GroupChangeAnimation } from './group-change-animation';
import { ResourceStatusText } from './resource-status-text';

type ResourceRowProps = {
  resource: Resource;
  isFirst: boolean;
  isLast: boolean;
};

export const ResourceRow = memo(function ResourceRow({
  resource,
  isFirst,
  isLast,
}: ResourceRowProps): ReactElement {
  const navigation = useNavigation();
  const { serverId, uuid: resourceUuid, status, lastDeployment } = resource;
  const { icon, tone } = getStateAppearance(resource);
  const deployment = status === 'deploying' ? resource.activeDeployment : null;
  // Incidents and the history also count from the end of a deployment.
  const deployedAt = lastDeployment?.finishedAt ?? resource.lastDeployAt;
  const age = deployedAt !== null && <AgeText serverId={serverId} timestamp={deployedAt} />;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} borderTone={deployment ? 'accent' : 'neutral'}>
      <GroupChangeAnimation resource={resource}>
        <ListRow
          testID="resource-row"
          title={resource.name}
          titleVariant="rowTitle"
          subtitle={<ResourceStatusText resource={resource} />}
          leading={
            <IconTile name={icon} tone={tone} isSpinning={deployment?.status === 'in_progress'} />
          }
          value={deployment ? <ElapsedText serverId={serverId} deployment={deployment} /> : age}
          accessory={<FavouriteButton resource={resource} variant="plain" />}
          onPress={() => navigation.navigate('ResourceDetail', { serverId, resourceUuid })}
        />
        {deployment && (
          <View style={styles.progress}>
            <PhaseBar deployment={deployment} />
          </View>
        )}
      </GroupChangeAnimation>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.rowInset, paddingBottom: SPACING.rowInset },
});
