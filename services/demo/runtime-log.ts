import { SECOND_MS } from '@/constants/time';

import { hashText } from './identifiers';
import { readStatus } from './resource-status';
import type { SimulatedResource } from './simulation-types';

const LINE_INTERVAL_MS = 3 * SECOND_MS;
const MAX_LATENCY_MS = 90;

const HEALTHY_MESSAGES = [
  'info GET /healthz 200',
  'info GET / 200',
  'info GET /api/session 200',
  'info GET /api/products?page=2 200',
  'info POST /api/events 202',
  'info GET /assets/app.js 304',
  'warn GET /robots.txt 404',
];

const UNHEALTHY_MESSAGES = [
  'error GET /healthz 503',
  'warn queue is not draining, 214 jobs waiting, polled',
  'error upload to storage.example.com failed: 403 AccessDenied',
  'info retrying job resize-product-photo',
];

/** The last `lineCount` lines. A line depends only on its time, so successive reads overlap. */
export function readRuntimeLog(app: SimulatedResource, lineCount: number, nowMs: number): string {
  const isUnhealthy = readStatus(app, nowMs).status.includes('unhealthy');
  const messages = isUnhealthy ? UNHEALTHY_MESSAGES : HEALTHY_MESSAGES;
  const firstLineIndex = Math.floor(nowMs / LINE_INTERVAL_MS) - lineCount + 1;
  return Array.from({ length: lineCount }, (_, offset) => {
    const lineIndex = firstLineIndex + offset;
    const hash = hashText(`${lineIndex}/${app.uuid}`);
    const time = new Date(lineIndex * LINE_INTERVAL_MS).toISOString();
    return `${time} ${messages[hash % messages.length]} in ${1 + (hash % MAX_LATENCY_MS)}ms`;
  }).join('\n');
}
