import { createTestDevice, launchServices } from '@/test/support/test-device';

async function launchWithSystemLanguages(languageTags: string[]) {
  const device = createTestDevice();
  device.adapters.device.getLanguageTags = () => languageTags;
  return { device, services: await launchServices(device) };
}

it.each([
  [['de-AT'], 'de'],
  [['fr-FR', 'de-CH', 'en-US'], 'de'],
  [['en-US', 'de-DE'], 'en'],
  [['ja-JP'], 'en'],
])('resolves the system languages %j to %s', async (languageTags, expectedLanguage) => {
  const { services } = await launchWithSystemLanguages(languageTags);

  expect(services.locale.getLocale().language).toBe(expectedLanguage);
});

it("prefers the chosen language to the system's", async () => {
  const { services } = await launchWithSystemLanguages(['en-US']);

  services.preferences.setPreference('language', 'de');

  expect(services.locale.getLocale().t('common.cancel')).toBe('Abbrechen');
});

it('follows a change of the system language on returning to the foreground', async () => {
  const { device, services } = await launchWithSystemLanguages(['en-US']);
  device.adapters.device.getLanguageTags = () => ['de-DE'];

  device.lifecycle.setInForeground(true);

  expect(services.locale.getLocale().language).toBe('de');
});

it.each(['<b>api</b> & co', '{{count}}', '$t(common.cancel)', "$& $' $1"])(
  'keeps the name %s as text',
  async (name) => {
    const { services } = await launchWithSystemLanguages(['en-US']);

    const text = services.locale.getLocale().t('status.headline.deployingOne', { name });

    expect(text).toBe(`Deploying ${name}`);
  },
);

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeEach(() => delete Intl.PluralRules);
  afterEach(() => Object.assign(Intl, { PluralRules }));

  it.each([
    ['en', 1, '1 needs attention'],
    ['en', 2, '2 need attention'],
    ['de', 1, '1 Problem'],
    ['de', 0, '0 Probleme'],
  ])('selects the %s plural for %d', async (language, count, expectedText) => {
    const { services } = await launchWithSystemLanguages([language]);

    expect(services.locale.getLocale().t('status.headline.attention', { count })).toBe(
      expectedText,
    );
  });
});
