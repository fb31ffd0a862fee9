import type { NotificationTarget } from '@/types/adapters/notifications';
import { type AppLink, LINKED_ACTIONS } from '@/types/app-link';

const LINK_PREFIX = 'pierlight://';
const DEVELOPMENT_CLIENT_PREFIX = `${LINK_PREFIX}expo-development-client`;
const MAX_LINK_LENGTH = 1024;

/**
 * Any app can send a link, and its identifiers end up in request paths. Coolify decodes `%2F`
 * before it routes, so encoding alone would not keep a slash from selecting another route.
 */
const SEGMENT_PATTERN = /^[a-z0-9][a-z0-9._-]{0,127}$/i;

function getPathSegments(link: AppLink): string[] {
  if (link.screen === 'overview' && link.serverId !== undefined) return ['servers', link.serverId];
  if (link.screen !== 'resource' && link.screen !== 'deploymentLog') return [link.screen];
  const resourcePath = ['servers', link.serverId, 'resources', link.resourceUuid];
  return link.screen === 'resource'
    ? resourcePath
    : [...resourcePath, 'deployments', link.deploymentUuid];
}

export function buildLink(link: AppLink): string {
  const path = getPathSegments(link).map(encodeURIComponent).join('/');
  const query = link.screen === 'resource' && link.confirm ? `?confirm=${link.confirm}` : '';
  return LINK_PREFIX + path + query;
}

/** Null when a segment is malformed. Repeated and trailing slashes are ignored. */
function decodePath(path: string): string[] | null {
  try {
    const segments = path.split('/').filter(Boolean).map(decodeURIComponent);
    return segments.every((segment) => SEGMENT_PATTERN.test(segment)) ? segments : null;
  } catch {
    return null;
  }
}

function matchServerPath(segments: string[]): AppLink | null {
  const [serverId, resourcesKeyword, resourceUuid, deploymentsKeyword, deploymentUuid, ...excess] =
    segments;
  if (serverId === undefined || excess.length > 0) return null;
  if (resourcesKeyword === undefined) return { screen: 'overview', serverId };
  if (resourcesKeyword !== 'resources' || resourceUuid === undefined) return null;
  if (deploymentsKeyword === undefined) return { screen: 'resource', serverId, resourceUuid };
  if (deploymentsKeyword !== 'deployments' || deploymentUuid === undefined) return null;
  return { screen: 'deploymentLog', serverId, resourceUuid, deploymentUuid };
}

function matchPath([firstSegment = 'overview', ...segments]: string[]): AppLink | null {
  // The first segment is the URL's host, whose case a sender may change.
  const host = firstSegment.toLowerCase();
  if (host === 'servers') return matchServerPath(segments);
  const isTab = host === 'overview' || host === 'incidents' || host === 'settings';
  return isTab && segments.length === 0 ? { screen: host } : null;
}

function applyQuery(link: AppLink, query: string): AppLink | null {
  const confirmParameter = query.split('&').find((parameter) => parameter.startsWith('confirm='));
  if (link.screen !== 'resource' || confirmParameter === undefined) return link;
  const confirm = LINKED_ACTIONS.find((action) => confirmParameter === `confirm=${action}`);
  return confirm ? { ...link, confirm } : null;
}

function hasPrefix(url: string, prefix: string): boolean {
  return url.slice(0, prefix.length).toLowerCase() === prefix;
}

/** Null for an invalid link. A fragment and unknown query parameters are ignored. */
export function parseLink(url: string): AppLink | null {
  const trimmedUrl = url.trim();
  if (url.length > MAX_LINK_LENGTH || !hasPrefix(trimmedUrl, LINK_PREFIX)) return null;
  const [pathAndQuery = ''] = trimmedUrl.slice(LINK_PREFIX.length).split('#');
  const [path = '', query = ''] = pathAndQuery.split('?');
  const segments = decodePath(path);
  const link = segments && matchPath(segments);
  return link && applyQuery(link, query);
}

/** False for the URLs that only launch the app: other schemes and the development client's. */
export function isAppLinkUrl(url: string): boolean {
  const trimmedUrl = url.trim();
  return hasPrefix(trimmedUrl, LINK_PREFIX) && !hasPrefix(trimmedUrl, DEVELOPMENT_CLIENT_PREFIX);
}

export function getNotificationLink(target: NotificationTarget): AppLink {
  const { serverId, resourceUuid, deploymentUuid } = target;
  if (resourceUuid === null) return { screen: 'overview', serverId };
  if (deploymentUuid === null) return { screen: 'resource', serverId, resourceUuid };
  return { screen: 'deploymentLog', serverId, resourceUuid, deploymentUuid };
}
