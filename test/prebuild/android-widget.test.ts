import { existsSync } from 'node:fs';

import { ANDROID_WIDGET_NAME } from '@/constants/android-resources';
import { FONTS } from '@/constants/theme';

import { BUNDLE_IDENTIFIER } from './build-settings';
import { getProjectPath, readAndroidApplication, readText, readXml } from './generated-project';

const MAIN_DIRECTORY = 'android/app/src/main';

describe('widget receiver', () => {
  it('receives widget updates and is not exported', async () => {
    expect((await readAndroidApplication()).receiver).toMatchObject([
      {
        $: { 'android:name': `.widget.${ANDROID_WIDGET_NAME}`, 'android:exported': 'false' },
        'intent-filter': [
          {
            action: expect.arrayContaining([
              { $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } },
            ]),
          },
        ],
      },
    ]);
  });

  it("has a class in the app's package", () => {
    const packagePath = BUNDLE_IDENTIFIER.replaceAll('.', '/');

    expect(
      readText(`${MAIN_DIRECTORY}/java/${packagePath}/widget/${ANDROID_WIDGET_NAME}.java`),
    ).toContain('extends RNWidgetProvider');
  });

  it('redraws every 30 minutes, so that old data is marked', async () => {
    expect(
      await readXml(`${MAIN_DIRECTORY}/res/xml/widgetprovider_statuswidget.xml`),
    ).toMatchObject({
      'appwidget-provider': { $: { 'android:updatePeriodMillis': '1800000' } },
    });
  });
});

describe('widget resources', () => {
  it.each([FONTS.regular, FONTS.semibold, FONTS.extrabold])('include the font %s', (fontFamily) => {
    const fontPath = `${MAIN_DIRECTORY}/assets/fonts/${fontFamily.toLowerCase()}.ttf`;

    expect(existsSync(getProjectPath(fontPath))).toBe(true);
  });

  it.each([
    ['values', /name="widget_statuswidget_description" translatable="true">What is deploying/],
    ['values-b+de', /name="widget_statuswidget_description">"Laufende Deployments/],
  ])('include the description in %s', (directory, expectedPattern) => {
    expect(readText(`${MAIN_DIRECTORY}/res/${directory}/strings.xml`)).toMatch(expectedPattern);
  });
});
