import type { SimulatedResource } from '@/services/demo/simulation-types';
import type { ResourceKind } from '@/types/resource';

import { createNotFoundReply } from '../replies';
import type { Reply, Route, RouteContext } from '../types';

export const KIND_LABELS: Record<ResourceKind, string> = {
  application: 'Application',
  service: 'Service',
  database: 'Database',
};

export type ResourceHandler = (context: RouteContext, resource: SimulatedResource) => Reply;

/** Looks up the route's `{uuid}`, and answers 404 when the token sees no such resource. */
export function withResource(kind: ResourceKind, handle: ResourceHandler): Route['handle'] {
  return (context) => {
    const resource = context.resources.find(
      (candidate) => candidate.kind === kind && candidate.uuid === context.uuid,
    );
    return resource ? handle(context, resource) : createNotFoundReply(KIND_LABELS[kind]);
  };
}
