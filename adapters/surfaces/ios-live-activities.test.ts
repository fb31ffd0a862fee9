import { createFakeLifecycle } from '@/test/fakes/fake-lifecycle';

import { createIosLiveActivities } from './ios-live-activities';

const mockNativeModule = { areActivitiesEnabled: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

it.each([
  { isInForeground: true, areEnabled: true, expected: true },
  { isInForeground: false, areEnabled: true, expected: false },
  { isInForeground: true, areEnabled: false, expected: false },
])(
  'canStartActivity is $expected with isInForeground $isInForeground and areEnabled $areEnabled',
  async ({ isInForeground, areEnabled, expected }) => {
    const lifecycle = createFakeLifecycle();
    lifecycle.setInForeground(isInForeground);
    mockNativeModule.areActivitiesEnabled.mockResolvedValue(areEnabled);

    expect(await createIosLiveActivities(lifecycle).canStartActivity()).toBe(expected);
  },
);
