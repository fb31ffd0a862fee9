import { CommonActions, type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePendingLink } from '@/hooks/use-pending-link';
import { useServers } from '@/hooks/use-servers';
import { useServices } from '@/hooks/use-services';
import type { AppLink } from '@/types/app-link';
import type { RootStackParamList, TabParamList } from '@/types/navigation';

type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

const TAB_NAMES: Record<AppLink['screen'], keyof TabParamList> = {
  overview: 'Overview',
  incidents: 'Incidents',
  settings: 'Settings',
  resource: 'Overview',
  deploymentLog: 'Overview',
};

/** Back leads from the log to its app, and then to the Overview. */
function buildRoutes(link: AppLink): StackRoute[] {
  const tabs: StackRoute = { name: 'Home', params: { screen: TAB_NAMES[link.screen] } };
  if (link.screen !== 'resource' && link.screen !== 'deploymentLog') return [tabs];
  const reference = { serverId: link.serverId, resourceUuid: link.resourceUuid };
  if (link.screen === 'resource') {
    return [tabs, { name: 'ResourceDetail', params: { ...reference, confirm: link.confirm } }];
  }
  return [
    tabs,
    { name: 'ResourceDetail', params: reference },
    { name: 'DeploymentLog', params: { ...reference, deploymentUuid: link.deploymentUuid } },
  ];
}

/** New routes close any open sheet or dialog. An editor with typed text asks before it is removed. */
function createResetAction(link: AppLink): NavigationAction {
  const routes = buildRoutes(link);
  return CommonActions.reset({ index: routes.length - 1, routes });
}

/** Opens the pending link. Render it only once navigation is ready. */
export function LinkHandler(): null {
  const navigation = useNavigation();
  const { links, servers } = useServices();
  const shownServers = useServers();
  const link = usePendingLink();

  useEffect(() => {
    if (link === null) return;
    links.clearPendingLink();
    const serverId = 'serverId' in link ? link.serverId : undefined;

    if (link.screen === 'invalid') {
      navigation.navigate('InvalidLink');
    } else if (serverId !== undefined && !shownServers.some(({ id }) => id === serverId)) {
      navigation.navigate('InvalidLink', { serverId });
    } else if (shownServers.length > 0) {
      // Without a server there are no tabs, so Onboarding stays.
      if (serverId !== undefined) servers.selectServer(serverId);
      navigation.dispatch(createResetAction(link));
    }
  }, [link, links, navigation, servers, shownServers]);

  return null;
}
