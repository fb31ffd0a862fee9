import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppState } from '@/hooks/use-app-state';
import { useServers } from '@/hooks/use-servers';
import type { RootStackParamList } from '@/types/navigation';

import { AboutScreen } from './screens/about-screen';
import { DeploymentLogScreen } from './screens/deployment-log-screen';
import { InvalidLinkScreen } from './screens/invalid-link-screen';
import { LicencesScreen } from './screens/licences-screen';
import { NotificationPermissionScreen } from './screens/notification-permission-screen';
import { OnboardingScreen } from './screens/onboarding-screen';
import { ResourceDetailScreen } from './screens/resource-detail-screen';
import { RollbackScreen } from './screens/rollback-screen';
import { RuntimeLogScreen } from './screens/runtime-log-screen';
import { ServerEditorScreen } from './screens/server-editor-screen';
import { ServerListScreen } from './screens/server-list-screen';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function HomeScreen(): ReactElement {
  return useServers().length > 0 ? <TabNavigator /> : <OnboardingScreen />;
}

export function RootNavigator(): ReactElement {
  const mode = useAppState(({ device, savedServers }) => {
    if (device.demoMode) return 'demo';
    return savedServers.length > 0 ? 'servers' : 'onboarding';
  });

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      {/* Outside the group, so that a sync which changes the mode cannot discard typed text. */}
      <Stack.Screen name="ServerEditor" component={ServerEditorScreen} />
      {/* A change of mode closes these screens, since each belongs to the servers of its mode. */}
      <Stack.Group navigationKey={mode}>
        <Stack.Screen name="NotificationPermission" component={NotificationPermissionScreen} />
        <Stack.Screen name="ServerList" component={ServerListScreen} />
        <Stack.Screen name="ResourceDetail" component={ResourceDetailScreen} />
        <Stack.Screen name="Rollback" component={RollbackScreen} />
        <Stack.Screen name="DeploymentLog" component={DeploymentLogScreen} />
        <Stack.Screen name="RuntimeLog" component={RuntimeLogScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="InvalidLink" component={InvalidLinkScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
