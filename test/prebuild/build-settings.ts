// Not the defaults, so that the tests show which generated values follow the settings.
export const BUNDLE_IDENTIFIER = 'com.example.pierlight';
export const APPLE_TEAM_ID = 'ABCDE12345';
