import { getEntitlements, getPackageConfig, readICloudSigning } from './package-config';

const SIGNING = {
  teamId: 'ABCDE12345',
  phoneBundleId: 'com.example.pierlight',
  provisioningProfilePath: 'pierlight.provisionprofile',
};

describe('readICloudSigning', () => {
  it("is null with only the phone's settings", () => {
    const settings = {
      PIERLIGHT_APPLE_TEAM_ID: SIGNING.teamId,
      PIERLIGHT_BUNDLE_IDENTIFIER: SIGNING.phoneBundleId,
    };
    expect(readICloudSigning(settings)).toBeNull();
  });

  it('names the settings that a provisioning profile needs', () => {
    const settings = { PIERLIGHT_MAC_PROVISIONING_PROFILE: SIGNING.provisioningProfilePath };
    expect(() => readICloudSigning(settings)).toThrow('PIERLIGHT_APPLE_TEAM_ID');
  });
});

describe('macOS package', () => {
  it("declares the phone's key-value store", () => {
    const storeId = getEntitlements(SIGNING)['com.apple.developer.ubiquity-kvstore-identifier'];
    expect(storeId).toBe('ABCDE12345.com.example.pierlight');
  });

  it('includes the add-on when it is signed for iCloud', () => {
    const expected = [expect.objectContaining({ to: 'icloud_store.node' })];
    expect(getPackageConfig(SIGNING).mac?.extraResources).toEqual(expected);
  });

  it('declares no iCloud entitlement without a provisioning profile', () => {
    expect(getPackageConfig(null).mac).not.toHaveProperty('entitlements');
  });
});
