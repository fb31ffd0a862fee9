import { z } from 'zod';

import type { Environment } from '@/types/resource';
import type { Host, HostResourceStatus, Project } from '@/types/server-client';

import { optionalTextSchema, parseBody, parseRows } from './parse-body';

const namedRowSchema = z.object({ uuid: z.string().min(1), name: optionalTextSchema });
const hostRowSchema = namedRowSchema.extend({ is_reachable: z.boolean().catch(true) });
const hostStatusRowSchema = z.object({ uuid: z.string().min(1), status: z.string().catch('') });
const environmentRowSchema = namedRowSchema.extend({ id: z.number() });
const projectDetailsSchema = z.object({ environments: z.array(z.unknown()) });

export function parseHosts(body: unknown): Host[] {
  return parseRows(hostRowSchema, body).map(({ uuid, name, is_reachable }) => ({
    uuid,
    name: name ?? uuid,
    isReachable: is_reachable,
  }));
}

export function parseHostStatuses(body: unknown): HostResourceStatus[] {
  return parseRows(hostStatusRowSchema, body).map(({ uuid, status }) => ({
    uuid,
    rawStatus: status,
  }));
}

export function parseProjects(body: unknown): Project[] {
  return parseRows(namedRowSchema, body).map(({ uuid, name }) => ({ uuid, name: name ?? uuid }));
}

export function parseEnvironments(body: unknown, project: Project): Environment[] {
  const { environments } = parseBody(projectDetailsSchema, body);
  return parseRows(environmentRowSchema, environments).map(({ id, uuid, name }) => ({
    id,
    uuid,
    name: name ?? uuid,
    projectUuid: project.uuid,
    projectName: project.name,
  }));
}
