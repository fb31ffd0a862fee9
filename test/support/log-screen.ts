import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeCoolify } from '@/dev/fake-coolify/fake-coolify';
import { buildLink } from '@/domain/links';

import { advanceTime, renderAppWithServer } from './render-app';
import { createTestDevice } from './test-device';

/** Opens the app, and then a link to the log of a deployment of "api". */
export async function renderLog(
  fake: FakeCoolify,
  { uuid: deploymentUuid }: { uuid: string },
  device = createTestDevice([fake]),
) {
  const rendered = await renderAppWithServer(fake, device);
  const { serverId } = rendered;
  const link = buildLink({
    screen: 'deploymentLog',
    serverId,
    resourceUuid: 'api',
    deploymentUuid,
  });
  act(() => device.openLink(link));
  await advanceTime();
  await advanceTime();
  return rendered;
}

export async function searchLog(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search log' }), query);
  await advanceTime();
}
