import { DAY_MS } from '@/constants/time';
import { getTimeline } from '@/services/demo/deployment-log';
import {
  addDeployment,
  type DeploymentOptions,
  endDeployment,
  findDeployment,
  getDeploymentStatus,
  isActive,
  listHistory,
} from '@/services/demo/deployments';
import { getNowMs } from '@/services/demo/simulation';
import type {
  DeploymentOutcome,
  SimulatedDeployment,
  UntimedLogEntry,
} from '@/services/demo/simulation-types';
import type { Deployment } from '@/types/deployment';

import { createFiller, createFillerForSize, DEFAULT_LINES_PER_ENTRY } from '../log-filler';
import type { FakeState } from '../types';
import { type ResourceSelector, selectResource } from './resource-controls';

const HISTORY_RETENTION_MS = 60 * DAY_MS;

/** A line of Coolify's own, or an entry with the wire format's field names. */
type FakeLogEntry =
  | string
  | { output: string; type?: string; command?: string | null; hidden?: boolean; batch?: number };

interface FakeDeploymentOptions extends Omit<DeploymentOptions, 'customLog' | 'extraBuildOutput'> {
  /** The whole log, instead of the generated one. */
  logEntries?: FakeLogEntry[];
  /** Adds this many lines of build output, instead of filling the log to `logBytes`. */
  logLineCount?: number;
  linesPerEntry?: number;
  logBytes?: number;
}

/** A deployment at the time of the call that returned it. */
export interface FakeDeployment
  extends
    Pick<Deployment, 'id' | 'uuid' | 'appUuid' | 'status' | 'kind' | 'pullRequestId' | 'hostId'>,
    Pick<SimulatedDeployment, 'commit' | 'message'> {}

type DeploymentSelector = string | { uuid: string };

export interface DeploymentControls {
  /** Without `durationMs` it stays in the build phase until `endDeployment`. */
  startDeployment(app: ResourceSelector, options?: FakeDeploymentOptions): FakeDeployment;
  endDeployment(deployment: DeploymentSelector, outcome?: DeploymentOutcome): void;
  /** Here `ageMs` is the time since it ended. */
  addEndedDeployment(app: ResourceSelector, options?: FakeDeploymentOptions): FakeDeployment;
  appendLog(deployment: DeploymentSelector, entries: FakeLogEntry[]): void;
  /** Newest first. */
  listDeployments(app: ResourceSelector): FakeDeployment[];
  removeDeployment(deployment: DeploymentSelector): void;
  /** Deletes the ended deployments created over `maxAgeMs` ago, as Coolify does at midnight. */
  pruneHistory(maxAgeMs?: number): void;
}

function toLogEntry(entry: FakeLogEntry): UntimedLogEntry {
  if (typeof entry === 'string') return toLogEntry({ output: entry });
  const { output, type, command = null, hidden = false, batch = 1 } = entry;
  const stream = type === 'stderr' || type === 'error' ? 'stderr' : 'stdout';
  return { output, stream, command, batch, isHidden: hidden };
}

function toFakeDeployment(deployment: SimulatedDeployment, nowMs: number): FakeDeployment {
  const { id, uuid, app, host, kind, pullRequestId, commit, message } = deployment;
  const status = getDeploymentStatus(deployment, nowMs);
  const location = { appUuid: app.uuid, hostId: host.id };
  return { id, uuid, ...location, status, kind, pullRequestId, commit, message };
}

export function createDeploymentControls(state: FakeState): DeploymentControls {
  const { simulation, settings } = state;

  function selectDeployment(selector: DeploymentSelector): SimulatedDeployment {
    const uuid = typeof selector === 'string' ? selector : selector.uuid;
    const deployment = findDeployment(simulation.resources, uuid);
    if (!deployment) throw new Error(`No deployment has the uuid "${uuid}"`);
    return deployment;
  }

  function startDeployment(
    app: ResourceSelector,
    options: FakeDeploymentOptions = {},
  ): FakeDeployment {
    const { logLineCount, linesPerEntry = DEFAULT_LINES_PER_ENTRY } = options;
    const deployment = addDeployment(simulation, selectResource(state, app), {
      ...options,
      customLog: options.logEntries?.map(toLogEntry),
      extraBuildOutput:
        logLineCount === undefined
          ? createFillerForSize(options.logBytes ?? settings.logBytes)
          : createFiller(logLineCount, linesPerEntry),
    });
    return toFakeDeployment(deployment, getNowMs(simulation));
  }

  return {
    startDeployment,
    endDeployment(selector, outcome) {
      const deployment = selectDeployment(selector);
      const nowMs = getNowMs(simulation);
      if (!isActive(deployment, nowMs)) {
        throw new Error(`Deployment "${deployment.uuid}" has already ended`);
      }
      endDeployment(deployment, outcome ?? deployment.outcome, nowMs);
    },
    addEndedDeployment(app, options = {}) {
      const { buildDurationMs } = selectResource(state, app);
      const { ageMs = 0, queuedMs = 0, durationMs = buildDurationMs } = options;
      return startDeployment(app, { ...options, durationMs, ageMs: ageMs + queuedMs + durationMs });
    },
    appendLog(selector, entries) {
      const timeline = getTimeline(selectDeployment(selector));
      const atMs = getNowMs(simulation);
      const { opening, closing } = timeline;
      timeline.opening = opening
        .concat(closing.filter((entry) => entry.atMs <= atMs))
        .concat(entries.map((entry) => ({ ...toLogEntry(entry), atMs })))
        .sort((first, second) => first.atMs - second.atMs);
      timeline.closing = closing.filter((entry) => entry.atMs > atMs);
    },
    listDeployments: (app) =>
      listHistory(selectResource(state, app)).map((deployment) =>
        toFakeDeployment(deployment, getNowMs(simulation)),
      ),
    removeDeployment(selector) {
      const deployment = selectDeployment(selector);
      const { app } = deployment;
      app.deployments = app.deployments.filter((entry) => entry !== deployment);
    },
    pruneHistory(maxAgeMs = HISTORY_RETENTION_MS) {
      const nowMs = getNowMs(simulation);
      for (const app of simulation.resources) {
        app.deployments = app.deployments.filter(
          (entry) => isActive(entry, nowMs) || nowMs - entry.createdAtMs <= maxAgeMs,
        );
      }
    },
  };
}
