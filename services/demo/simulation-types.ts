import type { Deployment } from '@/types/deployment';
import type { LogEntry } from '@/types/log';
import type { Environment, ResourceDetails } from '@/types/resource';
import type { Host, Project } from '@/types/server-client';

export type DeploymentOutcome = Exclude<Deployment['status'], 'queued' | 'in_progress'>;

export interface SimulatedHost extends Host {
  id: number;
}

export interface StatusChange {
  atMs: number;
  /** In Coolify's notation, such as `running:healthy`. */
  status: string;
  hasCrashed?: boolean;
  /** The deployment whose success causes the change. */
  deploymentId?: number;
}

export interface SimulatedResource extends Pick<
  ResourceDetails,
  'uuid' | 'kind' | 'name' | 'branch' | 'buildPack' | 'siteUrl'
> {
  id: number;
  host: SimulatedHost;
  environment: Environment;
  hasHealthCheck: boolean;
  containerNames: string[];
  buildDurationMs: number;
  currentStatus: StatusChange;
  /** In ascending `atMs`. */
  pendingStatuses: StatusChange[];
  /** In ascending `id`. */
  deployments: SimulatedDeployment[];
}

export type UntimedLogEntry = Omit<LogEntry, 'timestamp'>;

export interface TimedLogEntry extends UntimedLogEntry {
  atMs: number;
}

export interface LogTimeline {
  /** The entries that do not depend on the outcome. */
  opening: TimedLogEntry[];
  closing: TimedLogEntry[];
}

export interface SimulatedDeployment extends Pick<
  Deployment,
  'id' | 'uuid' | 'kind' | 'trigger' | 'pullRequestId'
> {
  app: SimulatedResource;
  host: SimulatedHost;
  commit: string;
  message: string;
  skipBuildCache: boolean;
  createdAtMs: number;
  /** When it leaves the queue. */
  startsAtMs: number;
  /** Until this time Coolify reports the commit as `HEAD`. */
  commitResolvesAtMs: number;
  /** `Infinity` for a deployment that runs until `endDeployment` is called. */
  endsAtMs: number;
  outcome: DeploymentOutcome;
  /** Where it fails when `outcome` is `failed`. An `interrupted` log states no cause. */
  failure: 'build' | 'healthCheck' | 'interrupted';
  /** Replaces the default line that explains the failure. */
  cause: string | null;
  /** Further output of the dependency installation, one string per entry. */
  extraBuildOutput: string[];
  /** Replaces the generated log. */
  customLog: UntimedLogEntry[] | null;
  /** Generated when the log is first read. */
  timeline: LogTimeline | null;
}

/** The state of one Coolify instance. It has no timers: every reader passes through the clock. */
export interface Simulation {
  /** Makes the generated uuids differ between instances and stay equal between launches. */
  seed: string;
  clockOffsetMs: number;
  lastId: number;
  hosts: SimulatedHost[];
  projects: Project[];
  environments: Environment[];
  resources: SimulatedResource[];
}
