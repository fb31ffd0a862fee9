import { getDeploymentStatus, isActive, isCommitResolved } from '@/services/demo/deployments';
import type { SimulatedDeployment } from '@/services/demo/simulation-types';

import { DECOY_SECRETS } from '../decoy-secrets';
import type { RouteContext } from '../types';
import { hasFeature } from '../versions';
import { serializeLog } from './log-payload';
import { formatColumnTime, formatZonelessTime, type Payload } from './payload';

const CURRENT_COLUMNS = { configuration_hash: null, docker_registry_image_tag: null };

const EXTENDED_COLUMNS = {
  deploy_started_at: null,
  github_deployment_id: null,
  github_deployment_state: null,
  is_mcp: false,
  parent_deployment_uuid: null,
  scan_gate_bypassed_by: null,
  scan_gate_result: null,
};

const SNAPSHOT_COLUMNS = {
  configuration_snapshot: { environment: { API_KEY: DECOY_SECRETS.environmentValue } },
  configuration_diff: null,
};

export function formatDeploymentStatus(deployment: SimulatedDeployment, nowMs: number): string {
  const status = getDeploymentStatus(deployment, nowMs);
  return status === 'cancelled' ? 'cancelled-by-user' : status;
}

function formatFinishedAt(
  { settings, nowMs }: RouteContext,
  deployment: SimulatedDeployment,
): string | null {
  const { outcome, endsAtMs } = deployment;
  if (isActive(deployment, nowMs)) return null;
  if (outcome === 'cancelled' && !hasFeature(settings, 'finishedAtOnCancellation')) return null;
  return hasFeature(settings, 'isoFinishedAt')
    ? formatColumnTime(endsAtMs)
    : formatZonelessTime(endsAtMs);
}

export function createDeploymentPayload(
  context: RouteContext,
  deployment: SimulatedDeployment,
  includesLog: boolean,
): Payload {
  const { settings, nowMs } = context;
  const { id, uuid, app, host, kind, trigger, pullRequestId } = deployment;
  const { projectUuid, uuid: environmentUuid } = app.environment;
  const isResolved = isCommitResolved(deployment, nowMs) && app.branch !== null;
  return {
    id,
    application_id: `${app.id}`,
    application_name: app.name,
    build_server_id: null,
    commit: isResolved ? deployment.commit : 'HEAD',
    commit_message: isResolved ? deployment.message : null,
    current_process_id: null,
    deployment_url: `/project/${projectUuid}/environment/${environmentUuid}/application/${app.uuid}/deployment/${uuid}`,
    deployment_uuid: uuid,
    destination_id: `${host.id}`,
    finished_at: formatFinishedAt(context, deployment),
    force_rebuild: deployment.skipBuildCache,
    git_type: pullRequestId === 0 ? null : 'github',
    horizon_job_id: null,
    horizon_job_worker: null,
    is_api: trigger === 'api',
    is_webhook: trigger === 'push',
    logs: includesLog ? serializeLog(context, deployment) : undefined,
    only_this_server: false,
    pull_request_id: pullRequestId,
    restart_only: kind === 'restart',
    rollback: kind === 'rollback',
    server_id: host.id,
    server_name: host.name,
    status: formatDeploymentStatus(deployment, nowMs),
    created_at: formatColumnTime(deployment.createdAtMs),
    updated_at: formatColumnTime(Math.min(nowMs, deployment.endsAtMs)),
    ...(hasFeature(settings, 'currentColumns') && CURRENT_COLUMNS),
    ...(hasFeature(settings, 'extendedDeploymentColumns') && EXTENDED_COLUMNS),
    ...(hasFeature(settings, 'configurationSnapshot') && SNAPSHOT_COLUMNS),
    ...context.fieldOverrides.get(uuid),
  };
}
