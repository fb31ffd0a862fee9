import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProblemState } from '@/components/status/problem-state';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { useResourceLookup } from '@/hooks/use-resource-lookup';
import { useServerStatus } from '@/hooks/use-servers';
import { useServices } from '@/hooks/use-services';
import type { Server } from '@/types/server';

type MissingResourceProps = {
  server: Server;
};

const SKELETON_ROW_COUNT = 4;

/** Says that the resource is gone only after a poll has succeeded without listing it. */
export function MissingResource({ server }: MissingResourceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { servers } = useServices();
  const isLookupPending = useResourceLookup(server.id);
  const { problem } = useServerStatus(server.id);

  function openOverview(): void {
    servers.selectServer(server.id);
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Overview' }));
  }

  if (isLookupPending) return <SkeletonList rowCount={SKELETON_ROW_COUNT} />;
  if (problem) return <ProblemState serverId={server.id} problem={problem} />;
  return (
    <EmptyState
      icon="help-outline"
      title={t('detail.missingResource.title')}
      message={t('detail.missingResource.message', { server: server.name })}
      action={{ label: t('detail.missingResource.action'), onPress: openOverview }}
    />
  );
}
