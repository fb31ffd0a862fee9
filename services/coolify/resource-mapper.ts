import { z } from 'zod';

import type { ResourceDetails, ResourceKind } from '@/types/resource';

import { parseContainerStatus } from './container-status';
import { canReportUnknownHealth } from './coolify-version';
import { flagSchema, optionalTextSchema, parseJson, parseRows } from './parse-body';

/** Coolify stores this repository for an application that has an inline Dockerfile. */
const PLACEHOLDER_REPOSITORY = 'coollabsio/coolify';

const hostSchema = z.object({ name: optionalTextSchema }).nullable().catch(null);

const containerRowSchema = z.object({
  name: z.string(),
  /** The name that the user gave it, which Coolify's dashboard shows. */
  human_name: optionalTextSchema,
  status: z.string().catch(''),
  fqdn: optionalTextSchema,
  exclude_from_status: flagSchema,
  restart_limit_reached: flagSchema,
  is_removed_from_compose: flagSchema,
});

/** Coolify keeps the row of a container that was removed from the Compose file. */
const containerRowsSchema = z
  .array(z.unknown())
  .catch([])
  .transform((rows) =>
    parseRows(containerRowSchema, rows).filter((row) => !row.is_removed_from_compose),
  );

/** Only `uuid` is required, because a row that is left out reads as a deleted resource. */
const resourceRowSchema = z.object({
  uuid: z.string().min(1),
  name: optionalTextSchema,
  status: z.string().catch(''),
  server_status: z.boolean().catch(true),
  environment_id: z.number().nullable().catch(null),
  destination: z.object({ server: hostSchema }).nullable().catch(null),
  server: hostSchema,
  build_pack: optionalTextSchema,
  git_repository: optionalTextSchema,
  git_branch: optionalTextSchema,
  fqdn: optionalTextSchema,
  docker_compose_domains: optionalTextSchema,
  health_check_enabled: flagSchema,
  custom_healthcheck_found: flagSchema,
  container_present: flagSchema,
  restart_limit_reached: flagSchema,
  applications: containerRowsSchema,
  databases: containerRowsSchema,
});
type ResourceRow = z.infer<typeof resourceRowSchema>;

const composeDomainsSchema = z
  .record(z.string(), z.object({ domain: optionalTextSchema }).catch({ domain: null }))
  .catch({});

function toSiteUrl(address: string): string | null {
  try {
    const { protocol, hostname, pathname } = new URL(address);
    if (protocol !== 'https:' && protocol !== 'http:') return null;
    // A port in a Coolify domain selects the container's port. It is not the public one.
    return `${protocol}//${hostname}${pathname === '/' ? '' : pathname}`;
  } catch {
    return null;
  }
}

function listDomains(row: ResourceRow): (string | null)[] {
  if (row.build_pack !== 'dockercompose') {
    return [row.fqdn, ...row.applications.map(({ fqdn }) => fqdn)];
  }
  const domainsByService = composeDomainsSchema.parse(parseJson(row.docker_compose_domains ?? ''));
  return Object.values(domainsByService).map(({ domain }) => domain);
}

function findSiteUrl(row: ResourceRow): string | null {
  const addresses = listDomains(row).flatMap((domains) => domains?.split(',') ?? []);
  return addresses.map(toSiteUrl).find((siteUrl) => siteUrl !== null) ?? null;
}

function hasGitSource({ build_pack, git_repository }: ResourceRow): boolean {
  if (build_pack === 'dockerimage') return false;
  return build_pack !== 'dockerfile' || git_repository !== PLACEHOLDER_REPOSITORY;
}

/** Coolify gives every database a health check, and does not know those of a Compose file. */
function hasKnownHealthCheck(row: ResourceRow, kind: ResourceKind): boolean {
  if (kind === 'database') return true;
  if (row.build_pack === 'dockercompose') return false;
  return row.health_check_enabled || row.custom_healthcheck_found;
}

/** An unreachable host sets its resources to `exited`, and an excluded container may exit. */
function isCrashRecorded(row: ResourceRow): boolean {
  if (!row.server_status || row.status.endsWith(':excluded')) return false;
  // A service records the restart limit on its containers.
  const hasCrashedContainer = row.applications.some(
    (container) => container.restart_limit_reached && !container.exclude_from_status,
  );
  return row.restart_limit_reached || row.container_present || hasCrashedContainer;
}

function toResource(row: ResourceRow, kind: ResourceKind, version: string): ResourceDetails {
  const isUnhealthyMeasured = canReportUnknownHealth(version) || hasKnownHealthCheck(row, kind);
  const status = parseContainerStatus(row.status, isUnhealthyMeasured);
  return {
    ...status,
    uuid: row.uuid,
    kind,
    name: row.name ?? row.uuid,
    hasCrashed: status.containerState === 'exited' && isCrashRecorded(row),
    hostName: (row.destination?.server ?? row.server)?.name ?? null,
    isHostReachable: row.server_status,
    environmentId: row.environment_id,
    branch: hasGitSource(row) ? row.git_branch : null,
    buildPack: row.build_pack,
    siteUrl: findSiteUrl(row),
    containers: [...row.applications, ...row.databases].map((container) => ({
      name: container.human_name ?? container.name,
      ...parseContainerStatus(
        container.exclude_from_status ? `${container.status}:excluded` : container.status,
        isUnhealthyMeasured,
      ),
    })),
  };
}

export function parseResources(
  body: unknown,
  kind: ResourceKind,
  version: string,
): ResourceDetails[] {
  return parseRows(resourceRowSchema, body).map((row) => toResource(row, kind, version));
}
