import type { ResourceReference } from './resource';

/** The actions whose confirmation a link can open. No link performs an action. */
export const LINKED_ACTIONS = ['redeploy', 'restart'] as const;
export type LinkedAction = (typeof LINKED_ACTIONS)[number];

/** The meaning of a `pierlight://` URL. */
export type AppLink =
  | { screen: 'overview'; serverId?: string }
  | { screen: 'incidents' }
  | { screen: 'settings' }
  | ({ screen: 'resource'; confirm?: LinkedAction } & ResourceReference)
  | ({ screen: 'deploymentLog'; deploymentUuid: string } & ResourceReference);
