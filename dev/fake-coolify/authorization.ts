import { createJsonReply, createMessageReply } from './replies';
import type { Ability, FakeSettings, FakeToken, Reply, Route } from './types';
import { hasFeature } from './versions';

export function hasAbility({ abilities }: FakeToken, ability: Ability): boolean {
  return abilities.includes(ability) || abilities.includes('root');
}

function formatRoleRefusal(settings: FakeSettings, { abilities }: FakeToken): string {
  if (hasFeature(settings, 'scopedTokens')) {
    return 'This API token has more access than you have in this team. Revoke it and create a new token.';
  }
  const excess = abilities.filter((ability) => ability !== 'read').join(', ');
  return `This API token has permissions (${excess}) that exceed your current role as a team member. Members are restricted to read-only API access. Please revoke this token and create a new one with only read permissions.`;
}

/** The 403 that Coolify's middleware sends for a valid token, if any. */
export function findRefusal(settings: FakeSettings, token: FakeToken, route: Route): Reply | null {
  const success = !hasFeature(settings, 'accurateSuccessFlag');
  if (!settings.isApiEnabled) return createJsonReply({ success, message: 'API is disabled.' }, 403);
  if (!settings.isIpAllowed) {
    return createJsonReply({ success, message: 'You are not allowed to access the API.' }, 403);
  }
  if (token.exceedsRole) return createMessageReply(403, formatRoleRefusal(settings, token));
  if (!hasAbility(token, route.ability)) {
    return createMessageReply(403, `Missing required permissions: ${route.ability}`);
  }
  if (token.scopeUuids && route.path.startsWith('/servers')) {
    return createMessageReply(
      403,
      'This API token is limited to selected projects, environments, or resources, so it cannot use this endpoint.',
    );
  }
  return null;
}
