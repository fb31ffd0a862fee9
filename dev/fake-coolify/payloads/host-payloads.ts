import type { SimulatedHost } from '@/services/demo/simulation-types';

import { hasAbility } from '../authorization';
import { DECOY_SECRETS } from '../decoy-secrets';
import legacyServerTemplate from '../templates/server-beta420.json';
import serverTemplate from '../templates/server.json';
import type { RouteContext } from '../types';
import { hasFeature } from '../versions';
import { omitKeys, type Payload } from './payload';

const SENSITIVE_SETTINGS_KEYS = [
  'logdrain_axiom_api_key',
  'logdrain_custom_config',
  'logdrain_custom_config_parser',
  'logdrain_newrelic_license_key',
  'sentinel_custom_url',
  'sentinel_token',
];

function getTemplate({ settings }: RouteContext): Payload & { settings: Payload; proxy: Payload } {
  return hasFeature(settings, 'currentColumns') ? serverTemplate : legacyServerTemplate;
}

function hidesServerSecrets({ settings, token }: RouteContext): boolean {
  return hasFeature(settings, 'hiddenServerSecrets') && !hasAbility(token, 'read:sensitive');
}

function createSettingsPayload(context: RouteContext, host: SimulatedHost): Payload {
  const payload = {
    ...getTemplate(context).settings,
    server_id: host.id,
    is_reachable: host.isReachable,
    is_usable: host.isReachable,
    sentinel_token: DECOY_SECRETS.sentinelToken,
  };
  return omitKeys(payload, hidesServerSecrets(context) ? SENSITIVE_SETTINGS_KEYS : []);
}

/** The `server` that a resource nests. */
export function createNestedHostPayload(context: RouteContext, host: SimulatedHost): Payload {
  const template = getTemplate(context);
  const proxyConfiguration = hasAbility(context.token, 'read:sensitive')
    ? `services:\n  traefik:\n    environment:\n      - DNS_API_TOKEN=${DECOY_SECRETS.proxyDnsToken}\n`
    : undefined;
  const payload = {
    ...template,
    id: host.id,
    uuid: host.uuid,
    name: host.name,
    proxy: { ...template.proxy, last_saved_proxy_configuration: proxyConfiguration },
    settings: createSettingsPayload(context, host),
  };
  return omitKeys(payload, hidesServerSecrets(context) ? ['validation_logs'] : []);
}

/** An element of `GET /servers`. */
export function createHostPayload(context: RouteContext, host: SimulatedHost): Payload {
  const { description, ip, port, user } = serverTemplate;
  return {
    uuid: host.uuid,
    description,
    name: host.name,
    ip,
    is_coolify_host: host.id === 0,
    is_reachable: host.isReachable,
    is_usable: host.isReachable,
    port,
    settings: createSettingsPayload(context, host),
    user,
  };
}
