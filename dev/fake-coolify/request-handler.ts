import { getNowMs } from '@/services/demo/simulation';

import { findRefusal } from './authorization';
import {
  createHtmlReply,
  createJsonReply,
  createMessageReply,
  createPageReply,
  createRedirectReply,
} from './replies';
import { listActionRoutes } from './routes/action-routes';
import { DEPLOYMENT_ROUTES } from './routes/deployment-routes';
import { listResourceRoutes } from './routes/resource-routes';
import { createLockout, createRateLimiter } from './throttling';
import type { FakeSettings, FakeState, RecordedRequest, Reply, Route } from './types';
import { hasFeature } from './versions';

export const API_PREFIX = '/api/v1';
const UUID_PLACEHOLDER = '{uuid}';
const ACCESS_PROXY_LOGIN_URL = 'https://team.cloudflareaccess.example/cdn-cgi/access/login';

interface RouteMatch {
  route: Route;
  uuid: string;
}

function matchRoute(settings: FakeSettings, { method, path }: RecordedRequest): RouteMatch | null {
  const segments = path.split('/');
  const routes = [
    ...listResourceRoutes(settings),
    ...DEPLOYMENT_ROUTES,
    ...listActionRoutes(settings),
  ];
  for (const route of routes) {
    const pattern = route.path.split('/');
    const isMatch =
      // An action's route also receives GET, which old versions perform and new ones refuse.
      (method === route.method || method === 'GET') &&
      pattern.length === segments.length &&
      pattern.every((part, index) => part === UUID_PLACEHOLDER || part === segments[index]);
    if (isMatch) {
      return { route, uuid: decodeURIComponent(segments[pattern.indexOf(UUID_PLACEHOLDER)] ?? '') };
    }
  }
  return null;
}

/** The answer of whatever sits in front of the authenticated API, if the request ends there. */
function findPublicReply({ settings, baseUrl }: FakeState, request: RecordedRequest): Reply | null {
  const passesProxy = Object.entries(settings.accessProxyHeaders ?? {}).every(
    ([name, value]) => request.headers[name.toLowerCase()] === value,
  );
  if (!passesProxy) return createRedirectReply(ACCESS_PROXY_LOGIN_URL);
  const { pathname } = new URL(request.url);
  if (pathname === `${API_PREFIX}/health` || pathname === '/api/health') {
    return createHtmlReply('OK');
  }
  if (pathname === '/login') return createPageReply('Coolify');
  return pathname.startsWith('/api/') ? null : createRedirectReply(`${baseUrl}/login`);
}

/** Applies Coolify's middleware in its order, and then the route. */
export function createRequestHandler(state: FakeState): (request: RecordedRequest) => Reply {
  const { settings, simulation, tokens } = state;
  const applyRateLimit = createRateLimiter();
  const applyLockout = createLockout();

  function callRoute(request: RecordedRequest, { route, uuid }: RouteMatch, bearer: string): Reply {
    const token = tokens.get(bearer);
    if (!token) return createMessageReply(401, 'Unauthenticated.');
    const nowMs = getNowMs(simulation);
    return applyRateLimit(token.userId, settings.rateLimit, nowMs, () => {
      const refusal = findRefusal(settings, token, route);
      if (refusal) return refusal;
      if (request.method !== route.method && hasFeature(settings, 'postOnlyActions')) {
        const message = 'This endpoint has changed to a POST request.';
        return createMessageReply(405, message, { Allow: 'POST' });
      }
      const resources = simulation.resources.filter(
        (resource) => token.scopeUuids?.includes(resource.uuid) ?? true,
      );
      return route.handle({ ...state, request, token, resources, uuid, nowMs });
    });
  }

  return (request) => {
    const publicReply = findPublicReply(state, request);
    if (publicReply) return publicReply;
    const match = matchRoute(settings, request);
    if (!match) {
      return createJsonReply({ message: 'Not found.', docs: 'https://coolify.io/docs' }, 404);
    }
    const bearer = /^Bearer (.*)$/.exec(request.headers.authorization ?? '')?.[1] ?? '';
    return hasFeature(settings, 'lockout')
      ? applyLockout(bearer, getNowMs(simulation), () => callRoute(request, match, bearer))
      : callRoute(request, match, bearer);
  };
}
