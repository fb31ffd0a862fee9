import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LinkedAction } from './app-link';
import type { ResourceReference } from './resource';

export type TabParamList = {
  Overview: undefined;
  Incidents: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  NotificationPermission: { next: 'editor' | 'demo' };
  /** The tabs, or Onboarding while there is no server. */
  Home: NavigatorScreenParams<TabParamList> | undefined;
  ServerList: undefined;
  ServerEditor: { serverId: string } | undefined;
  ResourceDetail: ResourceReference & { confirm?: LinkedAction };
  DeploymentLog: ResourceReference & { deploymentUuid: string };
  RuntimeLog: ResourceReference;
  Rollback: ResourceReference;
  About: undefined;
  Licences: undefined;
  InvalidLink: { serverId: string } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
