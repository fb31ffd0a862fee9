export const FAKE_VERSIONS = ['beta.420', '4.1', '4.3', '4.7.13'] as const;
export type FakeVersion = (typeof FAKE_VERSIONS)[number];

/** The body of `GET /version`. */
export const VERSION_STRINGS: Record<FakeVersion, string> = {
  'beta.420': '4.0.0-beta.420.6',
  '4.1': '4.1.1',
  '4.3': '4.3.23',
  '4.7.13': '4.7.13',
};

const SINCE_4_1 = FAKE_VERSIONS.slice(1);
const SINCE_4_3 = FAKE_VERSIONS.slice(2);
const SINCE_4_7 = FAKE_VERSIONS.slice(3);

/** Each difference between the profiles, with the profiles that have it. */
const FEATURES = {
  cancelRoute: SINCE_4_1,
  currentColumns: SINCE_4_1,
  failureBlock: SINCE_4_1,
  firstEntryOrder: SINCE_4_1,
  isoFinishedAt: SINCE_4_1,
  queueLimit: SINCE_4_1,
  restartWithDeployAbility: SINCE_4_1,
  unknownHealth: SINCE_4_1,
  configurationSnapshot: ['4.1'],
  nestedApplication: ['4.1', '4.3'],
  crashFields: SINCE_4_3,
  hiddenHistoryLogs: SINCE_4_3,
  hiddenServerSecrets: SINCE_4_3,
  postOnlyActions: SINCE_4_3,
  rollbackRoute: SINCE_4_3,
  accurateQueueAnswers: SINCE_4_7,
  accurateSuccessFlag: SINCE_4_7,
  crashedRuntimeLog: SINCE_4_7,
  extendedDeploymentColumns: SINCE_4_7,
  finishedAtOnCancellation: SINCE_4_7,
  lockout: SINCE_4_7,
  restartKeepsCommit: SINCE_4_7,
  rollbackValidation: SINCE_4_7,
  scopedTokens: SINCE_4_7,
  sensitiveRuntimeLogs: SINCE_4_7,
} satisfies Record<string, FakeVersion[]>;

export function hasFeature(
  { version }: { version: FakeVersion },
  feature: keyof typeof FEATURES,
): boolean {
  const versions: FakeVersion[] = FEATURES[feature];
  return versions.includes(version);
}
