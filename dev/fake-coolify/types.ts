import type { DeploymentOptions } from '@/services/demo/deployments';
import type { SimulatedResource, Simulation } from '@/services/demo/simulation-types';

import type { FakeVersion } from './versions';

export type Ability = 'read' | 'read:sensitive' | 'deploy' | 'write' | 'root';

export interface FakeToken {
  abilities: Ability[];
  /** Tokens of one user share the rate limit. */
  userId: number;
  /** Limits the token to these resources, and refuses `/servers`. */
  scopeUuids?: string[];
  /** Resources that the token can read but not act on. */
  deniedUuids?: string[];
  /** The user is a team member whose role does not allow the abilities, so every route is 403. */
  exceedsRole?: boolean;
}

export interface FakeSettings {
  version: FakeVersion;
  isApiEnabled: boolean;
  isIpAllowed: boolean;
  /** Requests per minute and user. */
  rateLimit: number;
  /** Queued deployments per host. 0 makes the queue full. */
  queueLimit: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** How long an app reads as `running:unhealthy` after a successful deployment. */
  falseUnhealthyMs: number;
  /** The approximate size of a finished deployment's log. */
  logBytes: number;
  /** Delays every response. */
  latencyMs: number;
  /** The headers that an access proxy demands. Null for no proxy. */
  accessProxyHeaders: Record<string, string> | null;
  /** Overrides for the deployments that redeploy, start, restart and rollback create. */
  actionDeployment: DeploymentOptions;
}

export interface RecordedRequest {
  method: string;
  url: string;
  /** Without the `/api/v1` prefix. */
  path: string;
  query: Record<string, string>;
  /** With lower-case names. */
  headers: Record<string, string>;
  /** The parsed JSON body. Null without one. */
  body: Record<string, unknown> | null;
  /** Null until a response is sent. */
  status: number | null;
  responseBytes: number;
  /** Device time. */
  timeMs: number;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export interface FakeState {
  baseUrl: string;
  settings: FakeSettings;
  simulation: Simulation;
  tokens: Map<string, FakeToken>;
  /** By application uuid. */
  runtimeLogs: Map<string, string>;
  /** By service uuid, then by container name. */
  containerStatuses: Map<string, Map<string, string>>;
  /** Wire fields that replace the generated ones, by resource or deployment uuid. */
  fieldOverrides: Map<string, Record<string, unknown>>;
}

export interface RouteContext extends FakeState {
  request: RecordedRequest;
  token: FakeToken;
  /** The resources that `token` can see. */
  resources: SimulatedResource[];
  /** The path segment that the route's `{uuid}` matched. */
  uuid: string;
  /** Server time. */
  nowMs: number;
}

export interface Route {
  method: 'GET' | 'POST';
  path: string;
  ability: Ability;
  handle(context: RouteContext): Reply;
}
