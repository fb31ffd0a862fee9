import { SECOND_MS } from '@/constants/time';

import { createOpeningScript } from './log-scripts/opening-script';
import { createResultScript, createTrailingScript } from './log-scripts/outcome-scripts';
import type {
  DeploymentOutcome,
  LogTimeline,
  SimulatedDeployment,
  TimedLogEntry,
  UntimedLogEntry,
} from './simulation-types';

/** The share of the duration that passes before the log depends on the outcome. */
const OPENING_SHARE = 0.8;

/** Coolify stores the outcome before it writes the failure text and cleans up. */
const TRAILING_DELAY_MS = 2 * SECOND_MS;

function spreadEntries(entries: UntimedLogEntry[], fromMs: number, toMs: number): TimedLogEntry[] {
  const stepMs = toMs > fromMs ? (toMs - fromMs) / entries.length : 0;
  return entries.map((entry, index) => ({ ...entry, atMs: fromMs + Math.floor(index * stepMs) }));
}

function createClosing(deployment: SimulatedDeployment, fromMs: number): TimedLogEntry[] {
  const { customLog, endsAtMs } = deployment;
  if (customLog) return [];
  const trailingAtMs = endsAtMs + TRAILING_DELAY_MS;
  return [
    ...spreadEntries(createResultScript(deployment), fromMs, endsAtMs),
    ...spreadEntries(createTrailingScript(deployment), trailingAtMs, trailingAtMs),
  ];
}

function createTimeline(deployment: SimulatedDeployment): LogTimeline {
  const { startsAtMs, endsAtMs, customLog } = deployment;
  const script = customLog ?? createOpeningScript(deployment);
  if (endsAtMs === Infinity) {
    return { opening: spreadEntries(script, startsAtMs, startsAtMs), closing: [] };
  }
  const closingAtMs = startsAtMs + Math.floor((endsAtMs - startsAtMs) * OPENING_SHARE);
  return {
    opening: spreadEntries(script, startsAtMs, closingAtMs),
    closing: createClosing(deployment, closingAtMs),
  };
}

export function getTimeline(deployment: SimulatedDeployment): LogTimeline {
  deployment.timeline ??= createTimeline(deployment);
  return deployment.timeline;
}

/** The entries written until `nowMs`. A later call only ever adds entries at the end. */
export function readLog(deployment: SimulatedDeployment, nowMs: number): TimedLogEntry[] {
  const { opening, closing } = getTimeline(deployment);
  return opening.concat(closing).filter((entry) => entry.atMs <= nowMs);
}

/** Keeps the written entries, and replaces the planned ending with that of `outcome`. */
export function closeLogEarly(
  deployment: SimulatedDeployment,
  outcome: DeploymentOutcome,
  nowMs: number,
): void {
  const unwrittenEntries = getTimeline(deployment).opening.filter((entry) => entry.atMs > nowMs);
  const flushedEntries = outcome === 'cancelled' ? [] : unwrittenEntries;
  deployment.timeline = {
    opening: readLog(deployment, nowMs).concat(spreadEntries(flushedEntries, nowMs, nowMs)),
    closing: createClosing({ ...deployment, outcome, endsAtMs: nowMs }, nowMs),
  };
}
