import type { Deployment } from '@/types/deployment';
import { RESOURCE_KINDS, type ResourceDetails } from '@/types/resource';
import type { ServerClient } from '@/types/server-client';

export async function listAllResources(client: ServerClient): Promise<ResourceDetails[]> {
  return (await Promise.all(RESOURCE_KINDS.map((kind) => client.listResources(kind)))).flat();
}

export async function getResourceByName(
  client: ServerClient,
  name: string,
): Promise<ResourceDetails> {
  const resource = (await listAllResources(client)).find((entry) => entry.name === name);
  if (!resource) throw new Error(`No resource has the name "${name}"`);
  return resource;
}

/** Newest first. */
export async function listHistoryByName(client: ServerClient, name: string): Promise<Deployment[]> {
  const { uuid } = await getResourceByName(client, name);
  const { rows } = await client.listDeployments(uuid, { skip: 0, take: Infinity });
  return rows.map(({ deployment }) => deployment);
}
