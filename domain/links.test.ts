import fc from 'fast-check';

import type { AppLink } from '@/types/app-link';

import { buildLink, isAppLinkUrl, parseLink } from './links';

const PARAMETERS = { seed: 4, numRuns: 500 };
const RESOURCE_URL = 'pierlight://servers/s1/resources/r1';
const RESOURCE_LINK = { screen: 'resource', serverId: 's1', resourceUuid: 'r1' } as const;

const identifierArbitrary = fc.oneof(fc.uuid(), fc.stringMatching(/^[a-z0-9]{7,26}$/));
const referenceArbitraries = { serverId: identifierArbitrary, resourceUuid: identifierArbitrary };
const linkArbitrary: fc.Arbitrary<AppLink> = fc.oneof(
  fc.record({ screen: fc.constantFrom('overview', 'incidents', 'settings') }),
  fc.record({ screen: fc.constant('overview'), serverId: identifierArbitrary }),
  fc.record({
    screen: fc.constant('resource'),
    confirm: fc.constantFrom(undefined, 'redeploy', 'restart'),
    ...referenceArbitraries,
  }),
  fc.record({
    screen: fc.constant('deploymentLog'),
    deploymentUuid: identifierArbitrary,
    ...referenceArbitraries,
  }),
);

describe('buildLink', () => {
  it.each<[AppLink, string]>([
    [{ screen: 'incidents' }, 'pierlight://incidents'],
    [{ screen: 'overview', serverId: 's1' }, 'pierlight://servers/s1'],
    [{ ...RESOURCE_LINK, confirm: 'restart' }, `${RESOURCE_URL}?confirm=restart`],
    [
      { ...RESOURCE_LINK, screen: 'deploymentLog', deploymentUuid: 'd1' },
      `${RESOURCE_URL}/deployments/d1`,
    ],
  ])('writes %j as %s', (link, expectedUrl) => {
    expect(buildLink(link)).toBe(expectedUrl);
  });

  it('keeps an identifier from adding a confirmation', () => {
    const url = buildLink({ ...RESOURCE_LINK, resourceUuid: 'r1?confirm=restart' });

    expect(url).toBe(`${RESOURCE_URL}%3Fconfirm%3Drestart`);
  });
});

describe('parseLink', () => {
  it('reads back every link that was built', () => {
    const property = fc.property(linkArbitrary, (link) => {
      expect(parseLink(buildLink(link))).toEqual(link);
    });

    fc.assert(property, PARAMETERS);
  });

  it('reads the bare scheme as the Overview', () => {
    expect(parseLink('pierlight://')).toEqual({ screen: 'overview' });
  });

  it.each([
    ` ${RESOURCE_URL}\n`,
    `${RESOURCE_URL}/`,
    `${RESOURCE_URL}#top`,
    `${RESOURCE_URL}?source=widget`,
    'Pierlight://Servers/s1/resources/r1',
    'pierlight:///servers/s1/resources/r1',
    'pierlight://servers/s1/resources/%721',
  ])('reads %j like the clean link', (url) => {
    expect(parseLink(url)).toEqual(RESOURCE_LINK);
  });

  it.each([
    'https://servers/s1',
    'pierlight://unknown',
    'pierlight://incidents/1',
    'pierlight://servers',
    'pierlight://servers/s1/resources',
    'pierlight://servers/s1/apps/r1',
    'pierlight://servers/%E0%A4%A',
    `${RESOURCE_URL}%2Fstop`,
    `${RESOURCE_URL}/stop`,
    `${RESOURCE_URL}/deployments`,
    `${RESOURCE_URL}/deployments/..`,
    `${RESOURCE_URL}/deployments/d1/cancel`,
    `${RESOURCE_URL}?confirm=stop`,
  ])('rejects %s', (url) => {
    expect(parseLink(url)).toBeNull();
  });

  it('rejects an identifier of more than 128 characters', () => {
    expect(parseLink(`pierlight://servers/${'a'.repeat(129)}`)).toBeNull();
  });

  it('rejects a link of more than 1,024 characters', () => {
    expect(parseLink(`pierlight://incidents?note=${'a'.repeat(1024)}`)).toBeNull();
  });

  it('returns only identifiers that are one plain path segment, for any text', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.webSegment());
    const property = fc.property(textArbitrary, (text) => {
      const link = parseLink(`${RESOURCE_URL}/deployments/${text}`);
      return link?.screen !== 'deploymentLog' || /^\w[\w.-]*$/.test(link.deploymentUuid);
    });

    fc.assert(property, PARAMETERS);
  });
});

describe('isAppLinkUrl', () => {
  it('accepts a malformed link of the scheme, so that it can be reported', () => {
    expect(isAppLinkUrl('pierlight://unknown')).toBe(true);
  });

  it.each([
    'exp+pierlight://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
    'pierlight://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  ])('rejects the launch URL %s', (url) => {
    expect(isAppLinkUrl(url)).toBe(false);
  });
});
