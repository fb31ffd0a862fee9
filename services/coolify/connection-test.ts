import { z } from 'zod';

import { hasErrorKind } from '@/domain/server-problems';
import type { Fetch } from '@/types/adapters/network';
import type { Credentials } from '@/types/server';
import type { ConnectionReport, MissingCapability } from '@/types/server-client';

import { createHttpClient, type HttpClient } from './http-client';
import { parseRows } from './parse-body';
import { requestVersion } from './request-version';

/** Coolify's uuids have no hyphen, so no application has this one. */
const NONEXISTENT_APP_UUID = 'ability-check';

/** `custom_labels` is sensitive: the key is present only for a token that can read logs. */
const appRowSchema = z.object({ uuid: z.string(), custom_labels: z.unknown().optional() });

/** Coolify checks the ability before the input, so a request without a target changes nothing. */
async function isActionAllowed(http: HttpClient, path: string[]): Promise<boolean> {
  try {
    await http.requestText({ method: 'POST', path });
    return true;
  } catch (error) {
    if (hasErrorKind(error, 'rejected', 'notFound')) return true;
    if (hasErrorKind(error, 'missingAbility', 'forbidden')) return false;
    throw error;
  }
}

/** Rejects with a `ServerError`. Without any application, log access cannot be seen and is assumed. */
export async function testConnection(
  fetch: Fetch,
  credentials: Credentials,
): Promise<ConnectionReport> {
  const http = createHttpClient(fetch, credentials);
  const version = await requestVersion(http);
  const appList = await http.requestJson({ method: 'GET', path: ['applications'] });
  const apps = parseRows(appRowSchema, appList);
  const [canDeploy, canRestart] = await Promise.all([
    isActionAllowed(http, ['deploy']),
    isActionAllowed(http, ['applications', NONEXISTENT_APP_UUID, 'restart']),
  ]);
  const canReadLogs = apps.length === 0 || apps.some((app) => app.custom_labels !== undefined);

  const missingCapabilities: MissingCapability[] = [];
  if (!canReadLogs) missingCapabilities.push('readLogs');
  if (!canDeploy) missingCapabilities.push('deploy');
  if (!canRestart) missingCapabilities.push('restartAndStop');
  return { version, appCount: apps.length, missingCapabilities };
}
