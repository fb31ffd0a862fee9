import { installFakeClock } from '@/test/support/fake-clock';
import { waitForSurfaces, watchSurfaces } from '@/test/support/surface-device';

installFakeClock();

type Phone = Awaited<ReturnType<typeof watchSurfaces>>;

function readSystemTexts({ device, quickActions, liveActivities, voiceIntents, getEntry }: Phone) {
  return {
    quickAction: quickActions.setActions.mock.lastCall[0][0].title,
    widgetHeadline: getEntry().headline,
    notificationChannel: device.notifications.record.getState().channelNames.failed,
    liveActivityChannel: liveActivities.setChannelName.mock.lastCall[0],
    voiceLanguage: voiceIntents.stored.status.language,
  };
}

describe.each([
  ['in Settings', ({ services }: Phone) => services.preferences.setPreference('language', 'de')],
  [
    "in the system's settings",
    ({ device }: Phone) => {
      device.lifecycle.setInForeground(false);
      device.adapters.device.getLanguageTags = () => ['de-DE'];
      device.lifecycle.setInForeground(true);
    },
  ],
])('a change of language %s', (_, changeLanguage) => {
  it('updates the quick actions, the widgets, the channels and voice without a poll', async () => {
    const phone = await watchSurfaces();

    changeLanguage(phone);
    await waitForSurfaces();

    expect(readSystemTexts(phone)).toEqual({
      quickAction: 'Übersicht',
      widgetHeadline: 'Alles ruhig',
      notificationChannel: 'Deployment fehlgeschlagen',
      liveActivityChannel: 'Laufende Deployments',
      voiceLanguage: 'de',
    });
  });
});
