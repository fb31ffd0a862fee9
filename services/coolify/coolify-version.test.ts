import { canRestartBuildNewCode, getServerFeatures } from './coolify-version';

describe('getServerFeatures', () => {
  it.each([
    ['canCancel', '4.0.0-beta.420.6', '4.0.0-beta.436'],
    ['canSkipDockerCleanup', '4.0.0-beta.466', '4.0.0-beta.467'],
    ['canRollBack', '4.2.1', '4.3.0'],
    ['restartKeepsCommit', '4.7.10', '4.7.11'],
  ] as const)('turns %s on between %s and %s', (feature, earlierVersion, firstVersion) => {
    expect(getServerFeatures(earlierVersion)[feature]).toBe(false);
    expect(getServerFeatures(firstVersion)[feature]).toBe(true);
  });

  it('orders a stable release after its betas', () => {
    expect(getServerFeatures('4.0.0').canSkipDockerCleanup).toBe(true);
  });

  it.each([null, '', 'nightly'])('treats %p as current, but promises no kept commit', (version) => {
    expect(getServerFeatures(version)).toEqual({
      canRollBack: true,
      canCancel: true,
      canSkipDockerCleanup: true,
      restartKeepsCommit: false,
    });
  });
});

describe('canRestartBuildNewCode', () => {
  it('is true on a version whose restart resolves the branch head', () => {
    expect(canRestartBuildNewCode('4.7.10', 'nixpacks')).toBe(true);
  });

  it('is false on a version whose restart keeps the commit', () => {
    expect(canRestartBuildNewCode('4.7.11', 'nixpacks')).toBe(false);
  });

  it.each(['dockerfile', 'dockerimage', 'dockercompose'])(
    'is true for the full deployment that restarts a %s application',
    (buildPack) => {
      expect(canRestartBuildNewCode('4.7.13', buildPack)).toBe(true);
    },
  );
});
