import { readLog } from '@/services/demo/deployment-log';
import type { SimulatedDeployment, TimedLogEntry } from '@/services/demo/simulation-types';

import type { FakeSettings, RouteContext } from '../types';
import { type FakeVersion, hasFeature } from '../versions';
import { formatLogTime } from './payload';

const FAILURE_SUMMARY_PREFIX = 'Deployment failed: ';
const STDERR_LABEL = '\nError: ';

interface SerializedLog {
  version: FakeVersion;
  /** How many entries of the simulation `elements` covers. */
  sourceCount: number;
  elementCount: number;
  /** The array's elements, without its brackets. */
  elements: string;
}

/** Logs are append-only, so each entry is serialised once however often the log is requested. */
const serializedLogs = new WeakMap<SimulatedDeployment, SerializedLog>();

/** Rewrites the failure block as versions before beta.443 wrote it. */
function toLegacyEntries(entry: TimedLogEntry): TimedLogEntry[] {
  const { output } = entry;
  if (output.startsWith('====') || output.startsWith('Error type: ')) return [];
  if (!output.startsWith(FAILURE_SUMMARY_PREFIX)) return [entry];
  return [
    { ...entry, output: 'Oops something is not okay, are you okay? 😢' },
    { ...entry, output: output.slice(output.indexOf(STDERR_LABEL) + STDERR_LABEL.length) },
  ];
}

function appendElement(log: SerializedLog, entry: TimedLogEntry, settings: FakeSettings): void {
  const isFirst = log.elementCount === 0;
  log.elementCount += 1;
  const element = JSON.stringify({
    command: entry.command,
    output: entry.output,
    type: entry.stream,
    timestamp: formatLogTime(entry.atMs),
    hidden: entry.isHidden,
    batch: entry.batch,
    order: isFirst && !hasFeature(settings, 'firstEntryOrder') ? undefined : log.elementCount,
  });
  log.elements += isFirst ? element : `,${element}`;
}

/** The `logs` field: a JSON string, or null before the first output. */
export function serializeLog(
  { settings, nowMs }: RouteContext,
  deployment: SimulatedDeployment,
): string | null {
  const { version } = settings;
  const cachedLog = serializedLogs.get(deployment);
  const log =
    cachedLog?.version === version
      ? cachedLog
      : { version, sourceCount: 0, elementCount: 0, elements: '' };
  serializedLogs.set(deployment, log);

  const newEntries = readLog(deployment, nowMs).slice(log.sourceCount);
  const isLegacy = !hasFeature(settings, 'failureBlock') && !deployment.customLog;
  for (const entry of isLegacy ? newEntries.flatMap(toLegacyEntries) : newEntries) {
    appendElement(log, entry, settings);
  }
  log.sourceCount += newEntries.length;
  return log.elementCount === 0 ? null : `[${log.elements}]`;
}
