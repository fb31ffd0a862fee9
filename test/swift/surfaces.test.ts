import { DAY_MS, HOUR_MS } from '@/constants/time';
import { getWidgetEntry } from '@/domain/surfaces/widget-snapshot';
import { installFakeClock } from '@/test/support/fake-clock';
import { createSurfaceDevice, pollSurfaces, watchSurfaces } from '@/test/support/surface-device';
import { createFakeWithApps } from '@/test/support/watch-server';

import { omitNulls, runSwift } from './run-swift';

installFakeClock();

describe('WidgetSnapshot', () => {
  function expectCompleteDecoding(snapshot) {
    const { version, entries } = snapshot;
    expect(runSwift('decodeSnapshot', snapshot)).toEqual(omitNulls({ version, entries }));
  }

  it('decodes the snapshot without a server', async () => {
    const services = await createSurfaceDevice().launch();

    expectCompleteDecoding(await services.widget.getSnapshot());
  });

  it.each(['in_progress', 'finished', 'failed', 'cancelled'])(
    'decodes the snapshot of a deployment that is %s',
    async (status) => {
      const { services, fake } = await watchSurfaces();
      const deployment = fake.startDeployment('storefront');
      if (status !== 'in_progress') fake.endDeployment(deployment, status);
      await pollSurfaces(services);

      expectCompleteDecoding(await services.widget.getSnapshot());
    },
  );

  it('decodes the snapshot of an unreachable server', async () => {
    const { services, fake } = await watchSurfaces();
    fake.setFault(() => ({ type: 'networkError' }));
    await pollSurfaces(services);

    expectCompleteDecoding(await services.widget.getSnapshot());
  });

  it('refuses another version', async () => {
    const snapshot = await (await watchSurfaces()).services.widget.getSnapshot();

    expect(runSwift('decodeSnapshot', { ...snapshot, version: 2 })).toEqual({
      error: 'DecodingError',
    });
  });

  it.each([-HOUR_MS, 0, HOUR_MS, DAY_MS])(
    'starts its timeline after %i ms with the same entry as TypeScript',
    async (elapsedMs) => {
      const snapshot = await (await watchSurfaces()).services.widget.getSnapshot();
      const nowMs = Date.now() + elapsedMs;

      expect(runSwift('getEntries', snapshot, nowMs)[0]).toEqual(
        omitNulls(getWidgetEntry(snapshot, nowMs)),
      );
    },
  );
});

describe('LiveActivityPayload', () => {
  async function runActivity(name: string) {
    const fake = createFakeWithApps();
    const deployment = fake.startDeployment(fake.addApp({ name }));
    const { services, liveActivities } = await watchSurfaces(fake);
    const [running] = liveActivities.running.values();
    fake.endDeployment(deployment, 'failed');
    await pollSurfaces(services);
    return { running, ended: liveActivities.ended[0] };
  }

  it.each(['running', 'ended'])('decodes an activity that is %s', async (stage) => {
    const activity = (await runActivity('storefront'))[stage];
    const { target, state, expiresAtMs } = activity;

    expect(runSwift('decodeActivity', activity)).toEqual(omitNulls({ target, state, expiresAtMs }));
  });

  it("stays under ActivityKit's 4 KB with a very long name", async () => {
    const { running } = await runActivity('🚀'.repeat(2000));

    expect(Buffer.byteLength(JSON.stringify(runSwift('decodeActivity', running)))).toBeLessThan(
      4096,
    );
  });
});

it.each([
  ['app', 'com.example.pierlight'],
  ['extension', 'com.example.pierlight.widget'],
])('SharedStore derives the App Group in the %s', (bundleKind, bundleIdentifier) => {
  expect(runSwift('getAppGroup', bundleIdentifier, bundleKind)).toBe('group.com.example.pierlight');
});
