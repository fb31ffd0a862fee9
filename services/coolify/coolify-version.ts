import { compare, validate } from 'compare-versions';

const FIRST_VERSION_WITH = {
  cancel: '4.0.0-beta.436',
  unknownHealth: '4.0.0-beta.445',
  dockerCleanupFlag: '4.0.0-beta.467',
  rollback: '4.3.0',
  restartCommit: '4.7.11',
};

/** Their restart is a full deployment, which pulls or builds images again on every version. */
const FULL_RESTART_BUILD_PACKS = ['dockerfile', 'dockerimage', 'dockercompose'];

interface ServerFeatures {
  canRollBack: boolean;
  canCancel: boolean;
  restartKeepsCommit: boolean;
  canSkipDockerCleanup: boolean;
}

/** Null when `version` is unknown or unparsable: an operator can set it to any string. */
function isAtLeast(version: string | null, minimumVersion: string): boolean | null {
  return version !== null && validate(version) ? compare(version, minimumVersion, '>=') : null;
}

/** An unparsable `version` counts as current, except where that would hide a warning. */
export function getServerFeatures(version: string | null): ServerFeatures {
  return {
    canRollBack: isAtLeast(version, FIRST_VERSION_WITH.rollback) ?? true,
    canCancel: isAtLeast(version, FIRST_VERSION_WITH.cancel) ?? true,
    restartKeepsCommit: isAtLeast(version, FIRST_VERSION_WITH.restartCommit) ?? false,
    canSkipDockerCleanup: isAtLeast(version, FIRST_VERSION_WITH.dockerCleanupFlag) ?? true,
  };
}

export function canRestartBuildNewCode(version: string | null, buildPack: string | null): boolean {
  const isFullDeployment = buildPack !== null && FULL_RESTART_BUILD_PACKS.includes(buildPack);
  return isFullDeployment || !getServerFeatures(version).restartKeepsCommit;
}

/** Older versions report a container without a health check as `unhealthy`. */
export function canReportUnknownHealth(version: string): boolean {
  return isAtLeast(version, FIRST_VERSION_WITH.unknownHealth) ?? true;
}
