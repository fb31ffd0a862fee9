import { RESOURCE_KINDS } from '@/types/resource';

import { buildApiSettingsPageUrl, buildResourcePageUrl, buildTokensPageUrl } from './coolify-pages';

const BASE_URL = 'https://coolify.example.com';
const ENVIRONMENT_URL = `${BASE_URL}/project/p1/environment/e1`;
const environment = {
  id: 3,
  uuid: 'e1',
  name: 'production',
  projectUuid: 'p1',
  projectName: 'Shop',
};
const app = { kind: 'application', uuid: 'a1', environment } as const;

describe('buildResourcePageUrl', () => {
  it.each(RESOURCE_KINDS)('links to the page of the kind %s', (kind) => {
    expect(buildResourcePageUrl(BASE_URL, { ...app, kind })).toBe(`${ENVIRONMENT_URL}/${kind}/a1`);
  });

  it('links to the rollback page', () => {
    expect(buildResourcePageUrl(BASE_URL, app, 'rollback')).toBe(
      `${ENVIRONMENT_URL}/application/a1/rollback`,
    );
  });

  it('links to the dashboard when the environment is unknown', () => {
    expect(buildResourcePageUrl(BASE_URL, { ...app, environment: null }, 'rollback')).toBe(
      BASE_URL,
    );
  });

  it('keeps a uuid inside its path segment', () => {
    expect(buildResourcePageUrl(BASE_URL, { ...app, uuid: 'a/b?c' })).toBe(
      `${ENVIRONMENT_URL}/application/a%2Fb%3Fc`,
    );
  });
});

it('links to the page that creates tokens', () => {
  expect(buildTokensPageUrl(BASE_URL)).toBe(`${BASE_URL}/security/api-tokens`);
});

it('links to the page that enables the API', () => {
  expect(buildApiSettingsPageUrl(BASE_URL)).toBe(`${BASE_URL}/settings/advanced`);
});
