import { readStatus } from '@/services/demo/resource-status';
import type { SimulatedResource } from '@/services/demo/simulation-types';
import type { ResourceKind } from '@/types/resource';

import { hasAbility } from '../authorization';
import { DECOY_SECRETS } from '../decoy-secrets';
import legacyApplicationTemplate from '../templates/application-beta420.json';
import applicationTemplate from '../templates/application.json';
import type { RouteContext } from '../types';
import { hasFeature } from '../versions';
import { createNestedHostPayload } from './host-payloads';
import { omitKeys, type Payload, RECORD_TIMESTAMPS } from './payload';

const DATABASE_TYPE = 'standalone-postgresql';

const SENSITIVE_APPLICATION_FIELDS = {
  custom_labels: 'dHJhZWZpay5lbmFibGU9dHJ1ZQo=',
  docker_compose: null,
  docker_compose_raw: null,
  dockerfile: null,
  http_basic_auth_password: DECOY_SECRETS.basicAuthPassword,
  manual_webhook_secret_bitbucket: null,
  manual_webhook_secret_gitea: null,
  manual_webhook_secret_github: DECOY_SECRETS.webhookSecret,
  manual_webhook_secret_gitlab: null,
  private_key_id: null,
};

/** Old versions send these to every token. */
const COMMAND_KEYS = [
  'build_command',
  'custom_docker_run_options',
  'custom_nginx_configuration',
  'docker_compose_custom_build_command',
  'docker_compose_custom_start_command',
  'health_check_command',
  'health_check_response_text',
  'install_command',
  'post_deployment_command',
  'pre_deployment_command',
  'start_command',
];

function formatStatus({ settings, nowMs }: RouteContext, resource: SimulatedResource): string {
  const { status, atMs, deploymentId } = readStatus(resource, nowMs);
  const isFalselyUnhealthy =
    resource.hasHealthCheck &&
    deploymentId !== undefined &&
    nowMs < atMs + settings.falseUnhealthyMs;
  const lacksUnknownHealth = status === 'running:unknown' && !hasFeature(settings, 'unknownHealth');
  return isFalselyUnhealthy || lacksUnknownHealth ? 'running:unhealthy' : status;
}

function createCommonFields(context: RouteContext, resource: SimulatedResource): Payload {
  return {
    uuid: resource.uuid,
    name: resource.name,
    description: null,
    environment_id: resource.environment.id,
    server_status: resource.host.isReachable,
    status: formatStatus(context, resource),
    ...RECORD_TIMESTAMPS,
  };
}

function createDestinationPayload(context: RouteContext, { host }: SimulatedResource): Payload {
  const server = createNestedHostPayload(context, host);
  return { ...applicationTemplate.destination, server_id: host.id, server };
}

function listHiddenApplicationKeys({ settings, token }: RouteContext): string[] {
  const missingKeys = hasFeature(settings, 'crashFields')
    ? []
    : ['container_present', 'restart_limit_reached'];
  if (hasAbility(token, 'read:sensitive')) return missingKeys;
  return [
    ...missingKeys,
    ...Object.keys(SENSITIVE_APPLICATION_FIELDS),
    ...(hasFeature(settings, 'hiddenServerSecrets') ? COMMAND_KEYS : []),
  ];
}

function createApplicationPayload(context: RouteContext, app: SimulatedResource): Payload {
  const { status, hasCrashed = false } = readStatus(app, context.nowMs);
  const payload = {
    ...(hasFeature(context.settings, 'currentColumns')
      ? applicationTemplate
      : legacyApplicationTemplate),
    ...SENSITIVE_APPLICATION_FIELDS,
    ...createCommonFields(context, app),
    build_pack: app.buildPack,
    container_present: hasCrashed || !status.startsWith('exited'),
    destination: createDestinationPayload(context, app),
    fqdn: app.siteUrl,
    // Coolify stores placeholders for an application without a Git source.
    git_branch: app.branch ?? 'main',
    git_repository: app.branch === null ? 'coollabsio/coolify' : `acme/${app.name}`,
    git_full_url: `https://deploy:${DECOY_SECRETS.gitPassword}@git.example.com/acme/app.git`,
    health_check_enabled: app.hasHealthCheck,
  };
  return omitKeys(payload, listHiddenApplicationKeys(context));
}

function createServicePayload(context: RouteContext, service: SimulatedResource): Payload {
  const containers = service.containerNames.map((name, index) => ({
    id: index + 1,
    uuid: `${service.uuid}${index}`,
    name,
    fqdn: index === 0 ? service.siteUrl : null,
    status:
      context.containerStatuses.get(service.uuid)?.get(name) ?? formatStatus(context, service),
    exclude_from_status: false,
  }));
  return {
    ...createCommonFields(context, service),
    applications: containers.filter(({ name }) => !name.endsWith('-db')),
    databases: containers.filter(({ name }) => name.endsWith('-db')),
    docker_compose_raw: hasAbility(context.token, 'read:sensitive')
      ? `services:\n  app:\n    environment:\n      - PASSWORD=${DECOY_SECRETS.composePassword}\n`
      : undefined,
    server: createNestedHostPayload(context, service.host),
    server_id: service.host.id,
    service_type: service.name,
  };
}

function createDatabasePayload(context: RouteContext, database: SimulatedResource): Payload {
  const password = DECOY_SECRETS.databasePassword;
  const secrets = {
    internal_db_url: `postgres://postgres:${password}@${database.uuid}:5432/postgres`,
    postgres_password: password,
  };
  return {
    ...createCommonFields(context, database),
    ...(hasAbility(context.token, 'read:sensitive') ? secrets : {}),
    backup_configs: [],
    database_type: DATABASE_TYPE,
    destination: createDestinationPayload(context, database),
    image: 'postgres:16-alpine',
    is_public: false,
    restart_count: 0,
  };
}

const PAYLOAD_FACTORIES: Record<ResourceKind, typeof createApplicationPayload> = {
  application: createApplicationPayload,
  service: createServicePayload,
  database: createDatabasePayload,
};

export function createResourcePayload(context: RouteContext, resource: SimulatedResource): Payload {
  return {
    ...PAYLOAD_FACTORIES[resource.kind](context, resource),
    ...context.fieldOverrides.get(resource.uuid),
  };
}

/** An element of `GET /servers/{uuid}/resources`. */
export function createStatusPayload(context: RouteContext, resource: SimulatedResource): Payload {
  const { id, uuid, name, kind } = resource;
  const type = kind === 'database' ? DATABASE_TYPE : kind;
  return { id, uuid, name, status: formatStatus(context, resource), type, ...RECORD_TIMESTAMPS };
}
