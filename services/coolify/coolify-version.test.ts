import { findActionWarning, getServerFeatures } from './coolify-version';

describe('getServerFeatures', () => {
  it.each([
    ['canCancel', '4.0.0-beta.420.6', '4.0.0-beta.436'],
    ['canRollBack', '4.2.1', '4.3.0'],
  ] as const)('turns %s on between %s and %s', (feature, earlierVersion, firstVersion) => {
    expect(getServerFeatures(earlierVersion)[feature]).toBe(false);
    expect(getServerFeatures(firstVersion)[feature]).toBe(true);
  });

  it('orders a stable release after its betas', () => {
    expect(getServerFeatures('4.0.0').canCancel).toBe(true);
  });

  it.each([null, '', 'nightly'])('treats %p as current', (version) => {
    expect(getServerFeatures(version)).toEqual({ canRollBack: true, canCancel: true });
  });
});

describe('findActionWarning', () => {
  it.each([
    ['stop', 'application', '4.0.0-beta.466', 'dockerCleanup'],
    ['stop', 'application', '4.0.0-beta.467', null],
    ['stop', 'database', 'nightly', null],
    ['restart', 'application', '4.7.10', 'newCode'],
    ['restart', 'application', '4.7.11', null],
    ['restart', 'application', 'nightly', 'newCode'],
    ['redeploy', 'application', '4.7.13', null],
    ['start', 'service', '4.7.6', null],
    ['start', 'service', '4.7.7', 'newImage'],
    ['start', 'service', 'nightly', 'newImage'],
    ['restart', 'service', '4.7.13', null],
    ['start', 'database', '4.0.0-beta.420.6', 'newImage'],
    ['restart', 'database', '4.7.13', 'newImage'],
  ] as const)('for the %s of a %s on %s is %p', (actionType, kind, version, expectedWarning) => {
    expect(findActionWarning(actionType, { kind, buildPack: null }, version)).toBe(expectedWarning);
  });

  it.each(['dockerfile', 'dockerimage', 'dockercompose'])(
    'warns of the full deployment that restarts a %s application',
    (buildPack) => {
      const app = { kind: 'application', buildPack } as const;

      expect(findActionWarning('restart', app, '4.7.13')).toBe('newCode');
    },
  );
});
