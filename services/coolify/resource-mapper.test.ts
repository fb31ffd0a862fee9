import { readSample, SAMPLE_APP_UUID } from '@/test/support/coolify-responses';
import type { ResourceKind } from '@/types/resource';

import { parseResources } from './resource-mapper';

const CURRENT_VERSION = '4.7.13';
const BETA_VERSION = '4.0.0-beta.420.6';
const [sampleApp] = readSample<object[]>('applications.json');

function parseRow(fields: object, version = CURRENT_VERSION, kind: ResourceKind = 'application') {
  return parseResources([{ ...sampleApp, ...fields }], kind, version)[0];
}

describe('the samples', () => {
  it.each(['applications.json', 'applications-read-only.json'])(
    'selects only the listed fields of %s',
    (fileName) => {
      expect(parseResources(readSample(fileName), 'application', CURRENT_VERSION)).toEqual([
        {
          uuid: SAMPLE_APP_UUID,
          kind: 'application',
          name: 'storefront',
          containerState: 'running',
          health: 'healthy',
          hasCrashed: false,
          hostName: 'primary',
          isHostReachable: true,
          environmentId: 3,
          branch: 'main',
          buildPack: 'nixpacks',
          siteUrl: 'https://shop.example.com',
          containers: [],
        },
      ]);
    },
  );

  it('reads a service with its containers and address', () => {
    const body = readSample('services-abridged.json');

    expect(parseResources(body, 'service', CURRENT_VERSION)).toMatchObject([
      {
        name: 'status-page',
        branch: null,
        siteUrl: 'https://status.example.com',
        containers: [{ name: 'uptime-kuma', containerState: 'running', health: 'unknown' }],
      },
    ]);
  });

  it('reads a database without its password', () => {
    const databases = parseResources(readSample('databases-abridged.json'), 'database', '4.7.13');

    expect(databases).toMatchObject([{ name: 'shop-db', health: 'healthy' }]);
    expect(JSON.stringify(databases)).not.toContain('example-secret');
  });
});

describe('malformed rows', () => {
  it('keeps a row that has only a uuid', () => {
    expect(parseResources([{ uuid: 'a1', name: 7, status: {} }], 'application', '')).toMatchObject([
      { uuid: 'a1', name: 'a1', containerState: 'unknown', isHostReachable: true },
    ]);
  });

  it('keeps the other rows when one has no uuid', () => {
    const resources = parseResources([null, { name: 'x' }, sampleApp], 'application', '');

    expect(resources.map(({ uuid }) => uuid)).toEqual([SAMPLE_APP_UUID]);
  });

  it('never reads an object as an empty list', () => {
    expect(() => parseResources({}, 'application', '')).toThrow('malformedResponse');
  });
});

describe('health before beta.445', () => {
  const unhealthy = { status: 'running:unhealthy' };

  it('is unknown for an application without a health check', () => {
    const body = readSample('applications-beta420.json');

    expect(parseResources(body, 'application', BETA_VERSION)[0]?.health).toBe('unknown');
  });

  it.each([
    ['a configured health check', { health_check_enabled: true }],
    ['a Dockerfile health check', { health_check_enabled: false, custom_healthcheck_found: true }],
  ])('is unhealthy for %s that fails', (_description, fields) => {
    expect(parseRow({ ...unhealthy, ...fields }, BETA_VERSION)?.health).toBe('unhealthy');
  });

  it('is unknown for a Compose application, whose health checks Coolify does not know', () => {
    const fields = { ...unhealthy, build_pack: 'dockercompose' };

    expect(parseRow(fields, BETA_VERSION)?.health).toBe('unknown');
  });

  it('is unhealthy for a database, which always has a health check', () => {
    const fields = { ...unhealthy, health_check_enabled: undefined };

    expect(parseRow(fields, BETA_VERSION, 'database')?.health).toBe('unhealthy');
  });

  it('needs no configured health check from beta.445', () => {
    const fields = { ...unhealthy, health_check_enabled: false };

    expect(parseRow(fields, '4.0.0-beta.445')?.health).toBe('unhealthy');
  });
});

describe('hasCrashed', () => {
  const exited = { status: 'exited:unhealthy', container_present: false };

  it.each([
    [true, 'an exited container that is still present', { container_present: true }],
    [true, 'a reached restart limit', { restart_limit_reached: true }],
    [false, 'a stop, which removes the container', {}],
    [false, 'a version without the crash fields', { container_present: undefined }],
    [false, 'an unreachable host', { container_present: true, server_status: false }],
    [false, 'an excluded container', { container_present: true, status: 'exited:excluded' }],
    [false, 'a container that runs again', { restart_limit_reached: true, status: 'running' }],
  ])('is %s for %s', (hasCrashed, _description, fields) => {
    expect(parseRow({ ...exited, ...fields })?.hasCrashed).toBe(hasCrashed);
  });
});

describe('siteUrl', () => {
  it.each([
    ['https://user:password@shop.example.com/store', 'https://shop.example.com/store'],
    ['https://shop.example.com:3000', 'https://shop.example.com'],
    ['not an address, http://shop.example.com', 'http://shop.example.com'],
    ['javascript:alert(1)', null],
    [null, null],
  ])('for the domains %p is %p', (fqdn, siteUrl) => {
    expect(parseRow({ fqdn })?.siteUrl).toBe(siteUrl);
  });

  it('comes from the first service with a domain in a Compose application', () => {
    const domains = { worker: { domain: null }, web: { domain: 'https://web.example.com' } };
    const fields = { build_pack: 'dockercompose', docker_compose_domains: JSON.stringify(domains) };

    expect(parseRow(fields)?.siteUrl).toBe('https://web.example.com');
  });
});

it.each([
  ['an image', { build_pack: 'dockerimage' }],
  ['an inline Dockerfile', { build_pack: 'dockerfile', git_repository: 'coollabsio/coolify' }],
])('has no branch for %s', (_description, fields) => {
  expect(parseRow(fields)?.branch).toBeNull();
});
