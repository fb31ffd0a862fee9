import { z } from 'zod';

import type { Fetch } from '@/types/adapters/network';
import type { Credentials } from '@/types/server';
import type { ServerClient } from '@/types/server-client';
import { ServerError } from '@/types/server-error';

import { createActions } from './coolify-actions';
import { parseActiveDeployments, parseDeployment, parseHistoryPage } from './deployment-mapper';
import { type ApiRequest, createHttpClient } from './http-client';
import {
  parseEnvironments,
  parseHosts,
  parseHostStatuses,
  parseProjects,
} from './infrastructure-mapper';
import { parseBody } from './parse-body';
import { requestVersion } from './request-version';
import { parseResources } from './resource-mapper';
import { RESOURCE_ROUTES } from './resource-routes';

/** Coolify refuses `take=0`. A page past the end has the count, and no row with its log. */
const COUNT_ONLY_RANGE = { skip: 1_000_000, take: 1 };

const runtimeLogSchema = z.object({ logs: z.string().nullable() });

function isNotRunningError(error: unknown): boolean {
  return error instanceof ServerError && error.serverMessage === 'Application is not running.';
}

export function createCoolifyClient(fetch: Fetch, credentials: Credentials): ServerClient {
  const http = createHttpClient(fetch, credentials);
  let knownVersion: string | null = null;
  let pendingVersion: Promise<string> | null = null;

  function getJson(path: string[], params?: ApiRequest['params']): Promise<unknown> {
    return http.requestJson({ method: 'GET', path, params });
  }

  async function getVersion(): Promise<string> {
    pendingVersion ??= requestVersion(http).finally(() => {
      pendingVersion = null;
    });
    knownVersion = await pendingVersion;
    return knownVersion;
  }

  const listDeployments: ServerClient['listDeployments'] = async (appUuid, range) => {
    const body = await getJson(['deployments', 'applications', appUuid], range);
    return parseHistoryPage(body, appUuid, http.summarize);
  };

  return {
    ...createActions(http),
    getResponseMetadata: http.getResponseMetadata,
    getVersion,
    listDeployments,

    async listResources(kind) {
      const version = knownVersion ?? (await getVersion());
      return parseResources(await getJson([RESOURCE_ROUTES[kind]]), kind, version);
    },
    async listHosts() {
      return parseHosts(await getJson(['servers']));
    },
    async listHostStatuses(hostUuid) {
      return parseHostStatuses(await getJson(['servers', hostUuid, 'resources']));
    },
    async listProjects() {
      return parseProjects(await getJson(['projects']));
    },
    async listEnvironments(project) {
      return parseEnvironments(await getJson(['projects', project.uuid]), project);
    },
    async listActiveDeployments() {
      return parseActiveDeployments(await getJson(['deployments']), http.summarize);
    },
    async countDeployments(appUuid) {
      return (await listDeployments(appUuid, COUNT_ONLY_RANGE)).totalCount;
    },
    async getDeployment(deploymentUuid) {
      return parseDeployment(await getJson(['deployments', deploymentUuid]), http.summarize);
    },
    async getRuntimeLog(appUuid, lineCount) {
      try {
        const body = await getJson(['applications', appUuid, 'logs'], { lines: lineCount });
        return parseBody(runtimeLogSchema, body).logs ?? '';
      } catch (error) {
        if (isNotRunningError(error)) return null;
        throw error;
      }
    },
  };
}
