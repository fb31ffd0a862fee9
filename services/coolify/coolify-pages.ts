import type { Resource } from '@/types/resource';

/** Returns the dashboard when the environment is unknown, because the page's path contains it. */
export function buildResourcePageUrl(
  baseUrl: string,
  { kind, uuid, environment }: Pick<Resource, 'kind' | 'uuid' | 'environment'>,
  ...pageSegments: string[]
): string {
  if (environment === null) return baseUrl;
  const segments = [
    'project',
    environment.projectUuid,
    'environment',
    environment.uuid,
    kind,
    uuid,
  ];
  segments.push(...pageSegments);
  return `${baseUrl}/${segments.map(encodeURIComponent).join('/')}`;
}

export function buildTokensPageUrl(baseUrl: string): string {
  return `${baseUrl}/security/api-tokens`;
}

export function buildApiSettingsPageUrl(baseUrl: string): string {
  return `${baseUrl}/settings/advanced`;
}
