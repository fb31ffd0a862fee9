import type { Deployment } from './deployment';
import type { UnparsedLog } from './log';
import type { Environment, ResourceDetails, ResourceKind } from './resource';

export interface DeploymentWithLog {
  deployment: Deployment;
  /** Null when the token cannot read logs. A deployment without output has an empty log. */
  log: UnparsedLog | null;
}

export interface HistoryPage {
  totalCount: number;
  /** Newest first. A malformed row is left out. */
  rows: DeploymentWithLog[];
}

/** A machine that Coolify deploys to. Coolify calls it a server. */
export interface Host {
  uuid: string;
  name: string;
  isReachable: boolean;
}

/** `rawStatus` is only compared with its previous value, to learn that the lists have changed. */
export interface HostResourceStatus {
  uuid: string;
  rawStatus: string;
}

export interface Project {
  uuid: string;
  name: string;
}

export interface ActionReceipt {
  /** Unconfirmed: some versions return the uuid of a deployment that was never created. */
  deploymentUuid: string | null;
  isAlreadyQueued: boolean;
}

/** What the headers of the latest response said. */
export interface ResponseMetadata {
  /** Server time minus device time. 0 when the clocks agree within 2 s or `Date` is unreadable. */
  clockOffsetMs: number;
  /** Null when unknown, and once the rate limit's window has passed. */
  remainingRequestCount: number | null;
}

export type ResourceIdentity = Pick<ResourceDetails, 'kind' | 'uuid'>;

/** One Coolify server, real or demo. Every method rejects only with a `ServerError`. */
export interface ServerClient {
  getResponseMetadata(): ResponseMetadata;
  getVersion(): Promise<string>;

  listResources(kind: ResourceKind): Promise<ResourceDetails[]>;
  listHosts(): Promise<Host[]>;
  listHostStatuses(hostUuid: string): Promise<HostResourceStatus[]>;
  listProjects(): Promise<Project[]>;
  listEnvironments(project: Project): Promise<Environment[]>;

  /** Queued and running deployments, in ascending `id`. */
  listActiveDeployments(): Promise<DeploymentWithLog[]>;
  countDeployments(appUuid: string): Promise<number>;
  listDeployments(appUuid: string, range: { skip: number; take: number }): Promise<HistoryPage>;
  getDeployment(deploymentUuid: string): Promise<DeploymentWithLog>;
  /** The last `lineCount` lines, not redacted. Null when the container is not running. */
  getRuntimeLog(appUuid: string, lineCount: number): Promise<string | null>;

  redeploy(appUuid: string, options: { skipBuildCache: boolean }): Promise<ActionReceipt>;
  rollBack(appUuid: string, commit: string): Promise<ActionReceipt>;
  cancelDeployment(deploymentUuid: string): Promise<void>;
  /** Only an application's receipt has a deployment. */
  start(resource: ResourceIdentity): Promise<ActionReceipt>;
  restart(resource: ResourceIdentity): Promise<ActionReceipt>;
  stop(resource: ResourceIdentity): Promise<void>;
}

export interface Connection {
  client: ServerClient;
  /** The token and the values of the extra headers, for redaction. */
  secrets: string[];
}

export type MissingCapability = 'readLogs' | 'deploy' | 'restartAndStop';

/** The result of a successful Test in the server editor. */
export interface ConnectionReport {
  version: string;
  appCount: number;
  missingCapabilities: MissingCapability[];
}
