import { hasExited, readStatus } from '@/services/demo/resource-status';
import { readRuntimeLog } from '@/services/demo/runtime-log';
import type { SimulatedResource } from '@/services/demo/simulation-types';
import { RESOURCE_KINDS, type ResourceKind } from '@/types/resource';

import { createHostPayload } from '../payloads/host-payloads';
import { RECORD_TIMESTAMPS } from '../payloads/payload';
import { createResourcePayload, createStatusPayload } from '../payloads/resource-payloads';
import {
  createHtmlReply,
  createJsonReply,
  createMessageReply,
  createNotFoundReply,
} from '../replies';
import type { FakeSettings, Reply, Route, RouteContext } from '../types';
import { hasFeature, VERSION_STRINGS } from '../versions';
import { withResource } from './with-resource';

const DEFAULT_RUNTIME_LINE_COUNT = 100;

export function createReadRoute(path: string, handle: Route['handle']): Route {
  return { method: 'GET', path, ability: 'read', handle };
}

function listResources(context: RouteContext, kind: ResourceKind): Reply {
  const resources = context.resources.filter((resource) => resource.kind === kind);
  return createJsonReply(resources.map((resource) => createResourcePayload(context, resource)));
}

function getResource(context: RouteContext, resource: SimulatedResource): Reply {
  return createJsonReply(createResourcePayload(context, resource));
}

function listHosts(context: RouteContext): Reply {
  return createJsonReply(context.simulation.hosts.map((host) => createHostPayload(context, host)));
}

function listHostStatuses(context: RouteContext): Reply {
  const host = context.simulation.hosts.find(({ uuid }) => uuid === context.uuid);
  if (!host) return createNotFoundReply('Server');
  const resources = context.resources.filter((resource) => resource.host === host);
  return createJsonReply(resources.map((resource) => createStatusPayload(context, resource)));
}

function listProjects({ simulation }: RouteContext): Reply {
  return createJsonReply(
    simulation.projects.map((project, index) => ({ id: index + 1, ...project, description: null })),
  );
}

function getProject({ simulation, uuid }: RouteContext): Reply {
  const project = simulation.projects.find((candidate) => candidate.uuid === uuid);
  if (!project) return createNotFoundReply('Project');
  const id = simulation.projects.indexOf(project) + 1;
  const environments = simulation.environments
    .filter(({ projectUuid }) => projectUuid === uuid)
    .map((environment) => ({
      id: environment.id,
      uuid: environment.uuid,
      name: environment.name,
      project_id: id,
      description: null,
      canvas_positions: null,
      ...RECORD_TIMESTAMPS,
    }));
  return createJsonReply({
    id,
    ...project,
    canvas_position: null,
    description: null,
    environments,
    icon_path: null,
    icon_s3_storage_id: null,
    icon_storage_type: null,
    team_id: 0,
    ...RECORD_TIMESTAMPS,
  });
}

function getRuntimeLog(context: RouteContext, app: SimulatedResource): Reply {
  const { request, runtimeLogs, settings, nowMs } = context;
  const hasCrashLog =
    hasFeature(settings, 'crashedRuntimeLog') && readStatus(app, nowMs).hasCrashed;
  if (hasExited(app, nowMs) && !hasCrashLog) {
    return createMessageReply(400, 'Application is not running.');
  }
  const lineCount = Number(request.query.lines) || DEFAULT_RUNTIME_LINE_COUNT;
  const text = runtimeLogs.get(app.uuid) ?? readRuntimeLog(app, lineCount, nowMs);
  return createJsonReply({ logs: text.split('\n').slice(-lineCount).join('\n') });
}

export function listResourceRoutes(settings: FakeSettings): Route[] {
  return [
    createReadRoute('/version', () => createHtmlReply(VERSION_STRINGS[settings.version])),
    ...RESOURCE_KINDS.flatMap((kind) => [
      createReadRoute(`/${kind}s`, (context) => listResources(context, kind)),
      createReadRoute(`/${kind}s/{uuid}`, withResource(kind, getResource)),
    ]),
    createReadRoute('/servers', listHosts),
    createReadRoute('/servers/{uuid}/resources', listHostStatuses),
    createReadRoute('/projects', listProjects),
    createReadRoute('/projects/{uuid}', getProject),
    {
      ...createReadRoute('/applications/{uuid}/logs', withResource('application', getRuntimeLog)),
      ability: hasFeature(settings, 'sensitiveRuntimeLogs') ? 'read:sensitive' : 'read',
    },
  ];
}
