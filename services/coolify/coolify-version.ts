import { compare, validate } from 'compare-versions';

import type { ActionType, ActionWarning } from '@/types/action';
import type { Resource } from '@/types/resource';

const FIRST_VERSION_WITH = {
  cancel: '4.0.0-beta.436',
  unknownHealth: '4.0.0-beta.445',
  dockerCleanupFlag: '4.0.0-beta.467',
  rollback: '4.3.0',
  serviceStartPull: '4.7.7',
  restartCommit: '4.7.11',
};

/** Their restart is a full deployment, which pulls or builds images again on every version. */
const FULL_RESTART_BUILD_PACKS = ['dockerfile', 'dockerimage', 'dockercompose'];

interface ServerFeatures {
  canRollBack: boolean;
  canCancel: boolean;
}

/** Null when `version` is unknown or unparsable: an operator can set it to any string. */
function isAtLeast(version: string | null, minimumVersion: string): boolean | null {
  return version !== null && validate(version) ? compare(version, minimumVersion, '>=') : null;
}

/** An unparsable `version` counts as current. */
export function getServerFeatures(version: string | null): ServerFeatures {
  return {
    canRollBack: isAtLeast(version, FIRST_VERSION_WITH.rollback) ?? true,
    canCancel: isAtLeast(version, FIRST_VERSION_WITH.cancel) ?? true,
  };
}

/** An unparsable `version` gets every warning that a stable release can need. */
export function findActionWarning(
  actionType: ActionType,
  { kind, buildPack }: Pick<Resource, 'kind' | 'buildPack'>,
  version: string | null,
): ActionWarning | null {
  if (actionType === 'stop') {
    const canSkipCleanup = isAtLeast(version, FIRST_VERSION_WITH.dockerCleanupFlag) ?? true;
    return canSkipCleanup ? null : 'dockerCleanup';
  }
  if (kind === 'application' && actionType === 'restart') {
    const isFullDeployment = buildPack !== null && FULL_RESTART_BUILD_PACKS.includes(buildPack);
    const keepsCommit = isAtLeast(version, FIRST_VERSION_WITH.restartCommit) ?? false;
    return isFullDeployment || !keepsCommit ? 'newCode' : null;
  }
  if (kind === 'service' && actionType === 'start') {
    const pullsImages = isAtLeast(version, FIRST_VERSION_WITH.serviceStartPull) ?? true;
    return pullsImages ? 'newImage' : null;
  }
  // Every version pulls a database's image before it starts or restarts it.
  return kind === 'database' ? 'newImage' : null;
}

/** Older versions report a container without a health check as `unhealthy`. */
export function canReportUnknownHealth(version: string): boolean {
  return isAtLeast(version, FIRST_VERSION_WITH.unknownHealth) ?? true;
}
