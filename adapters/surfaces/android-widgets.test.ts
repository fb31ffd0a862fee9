import { ANDROID_WIDGET_NAME } from '@/constants/android-resources';
import { COLORS, TYPOGRAPHY } from '@/constants/theme';
import { HOUR_MS } from '@/constants/time';
import { installFakeClock } from '@/test/support/fake-clock';
import { createSurfaceDevice, watchSurfaces } from '@/test/support/surface-device';
import { createFakeWithApps } from '@/test/support/watch-server';
import type { WidgetSnapshot } from '@/types/widget-snapshot';

const WIDE_SIZE = { width: 340, height: 180 };
const NARROW_SIZE = { width: 160, height: 180 };

interface WidgetTree {
  props: Record<string, unknown>;
  children: WidgetTree[];
}

/** Mocks only the native module, so that the library itself builds the tree from the JSX. */
function loadAdapter(platform: 'android' | 'ios', size = WIDE_SIZE, fontScale = 1) {
  const widgetInfo = { widgetName: ANDROID_WIDGET_NAME, widgetId: 1, ...size };
  const drawWidgetById = jest.fn();
  const registerHeadlessTask = jest.fn();
  const AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [widgetInfo] };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    AppRegistry: { registerHeadlessTask },
    NativeModules: platform === 'android' ? { AndroidWidget } : {},
    PixelRatio: { getFontScale: () => fontScale },
    Platform: { OS: platform },
    StyleSheet: { create: (styles) => styles },
  }));
  return {
    ...jest.requireActual<typeof import('./android-widgets')>('./android-widgets'),
    drawWidgetById,
    runTask: (widgetAction: string) =>
      registerHeadlessTask.mock.calls[0][1]()({ widgetAction, ...widgetInfo }),
  };
}

async function drawSnapshot(snapshot: WidgetSnapshot, size = WIDE_SIZE, fontScale = 1) {
  const { createAndroidWidgets, drawWidgetById } = loadAdapter('android', size, fontScale);
  await createAndroidWidgets().showSnapshot(snapshot);
  return drawWidgetById.mock.calls[0][0] as Record<'light' | 'dark', WidgetTree>;
}

function collectProp({ props, children }: WidgetTree, name: string): unknown[] {
  return [props[name] ?? [], ...children.map((child) => collectProp(child, name))].flat();
}

async function createDeployingSnapshot() {
  const fake = createFakeWithApps('storefront', 'docs');
  fake.startDeployment('storefront');
  return (await watchSurfaces(fake)).services.widget.getSnapshot();
}

installFakeClock();

describe('showSnapshot', () => {
  it('draws the counts and the most recent deploy in a wide widget', async () => {
    const { light } = await drawSnapshot(await createDeployingSnapshot());

    expect(collectProp(light, 'text')).toEqual([
      'Production',
      expect.stringMatching(/^Updated /),
      ...['1', 'Deploying', '0', 'Failing', '1', 'Quiet'],
      'storefront',
      ' · Building',
      expect.stringMatching(/^\d\d:\d\d$/),
    ]);
  });

  it('draws the headline in a narrow widget', async () => {
    const { light } = await drawSnapshot(await createDeployingSnapshot(), NARROW_SIZE);

    expect(collectProp(light, 'text')).toEqual([
      'Production',
      'Deploying storefront',
      '1\u00a0deploying · 1\u00a0quiet',
      'storefront',
      ' · Building',
      expect.stringMatching(/^Updated /),
    ]);
  });

  it.each([WIDE_SIZE, NARROW_SIZE])('draws the no-server state at %j', async (size) => {
    const services = await createSurfaceDevice().launch();

    const { light } = await drawSnapshot(await services.widget.getSnapshot(), size);

    expect(collectProp(light, 'text')).toEqual([
      'Pierlight',
      'No server yet',
      'Open Pierlight to add one.',
    ]);
  });

  it.each(['light', 'dark'] as const)('uses the %s theme', async (scheme) => {
    const trees = await drawSnapshot(await createDeployingSnapshot());

    expect(trees[scheme].props.backgroundColor).toBe(COLORS[scheme].card);
    expect(collectProp(trees[scheme], 'color')).toContain(COLORS[scheme].accent);
  });

  it.each([
    [1.1, 1.1],
    [2, 1.15],
  ])(
    'draws text at a system font scale of %d with a scale of %d',
    async (fontScale, expectedScale) => {
      const { light } = await drawSnapshot(await createDeployingSnapshot(), WIDE_SIZE, fontScale);

      expect(collectProp(light, 'fontSize')[0]).toBe(
        TYPOGRAPHY.bodyStrong.fontSize * expectedScale,
      );
      expect(collectProp(light, 'allowFontScaling')).not.toContain(true);
    },
  );

  it('has a single link, because a second one can cancel the first', async () => {
    const snapshot = await createDeployingSnapshot();
    const [{ url }] = snapshot.entries;

    const { light } = await drawSnapshot(snapshot);

    expect(collectProp(light, 'clickActionData')).toEqual([{ uri: url }]);
  });

  it('describes the bitmap to a screen reader', async () => {
    const { light } = await drawSnapshot(await createDeployingSnapshot());

    expect(light.props.accessibilityLabel).toContain('Production. Deploying storefront.');
  });
});

describe('the widget task', () => {
  it('draws the entry of the current time', async () => {
    const { services } = await watchSurfaces();
    const { defineAndroidWidgetTask, runTask, drawWidgetById } = loadAdapter(
      'android',
      NARROW_SIZE,
    );
    defineAndroidWidgetTask(services.widget.getSnapshot);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    await runTask('WIDGET_UPDATE');

    expect(collectProp(drawWidgetById.mock.calls[0][0].light, 'text')).toContain('Not up to date');
  });

  it('loads nothing for a deleted widget', async () => {
    const { defineAndroidWidgetTask, runTask } = loadAdapter('android');
    const getSnapshot = jest.fn();
    defineAndroidWidgetTask(getSnapshot);

    await runTask('WIDGET_DELETED');

    expect(getSnapshot).not.toHaveBeenCalled();
  });

  it('can be defined on iOS, which lacks the native module', () => {
    expect(() => loadAdapter('ios').defineAndroidWidgetTask(jest.fn())).not.toThrow();
  });
});
