import { act, screen } from '@testing-library/react-native';

import { buildLink } from '@/domain/links';
import type { LinkedAction } from '@/types/app-link';

import { getDialog } from '../support/detail-screen';
import { installFakeClock } from '../support/fake-clock';
import { advanceTime, pressButton, pressText, renderAppWithServer } from '../support/render-app';
import { createActionFake, getPostRequests } from '../support/run-action';

installFakeClock();

const SCREEN_TRANSITION_MS = 500;

/** Polling is off, so only the screens can notice a change on the server. */
async function renderWithoutPolling() {
  const rendered = await renderAppWithServer(createActionFake());
  const { device, services, serverId } = rendered;
  act(() => services.preferences.setPreference('pollSeconds', 0));

  async function openResourceLink(resourceUuid: string, confirm?: LinkedAction) {
    act(() => device.openLink(buildLink({ screen: 'resource', serverId, resourceUuid, confirm })));
    await advanceTime();
  }

  async function openActionLink(resourceUuid: string, confirm: LinkedAction) {
    await openResourceLink(resourceUuid, confirm);
    await advanceTime(SCREEN_TRANSITION_MS);
  }
  return { ...rendered, openResourceLink, openActionLink };
}

describe('the confirm parameter', () => {
  it('opens the confirmation and sends nothing', async () => {
    const { fake, openActionLink } = await renderWithoutPolling();

    await openActionLink('api', 'restart');

    expect(getDialog().getByText('Restart api?')).toBeOnTheScreen();
    expect(getPostRequests(fake)).toEqual([]);
  });

  it('does not open it while the screen slides in', async () => {
    const { openResourceLink } = await renderWithoutPolling();

    await openResourceLink('api', 'restart');

    expect(screen.queryByTestId('confirmation-dialog')).not.toBeOnTheScreen();
  });

  it('does not open it again after Cancel and a visit to another screen', async () => {
    const { openActionLink } = await renderWithoutPolling();
    await openActionLink('api', 'redeploy');

    await pressButton('Cancel', getDialog());
    await pressButton('Roll back');
    await pressButton('Back');

    expect(screen.queryByTestId('confirmation-dialog')).not.toBeOnTheScreen();
  });

  it('opens it for a screen that is already open', async () => {
    const { openActionLink } = await renderWithoutPolling();
    await openActionLink('api', 'redeploy');
    await pressButton('Cancel', getDialog());

    await openActionLink('api', 'redeploy');

    expect(getDialog().getByText('Redeploy api?')).toBeOnTheScreen();
  });

  it('waits for a resource that the snapshot lacks', async () => {
    const { fake, openActionLink } = await renderWithoutPolling();
    fake.addApp({ name: 'blog', uuid: 'blog' });
    fake.configure({ latencyMs: 100 });

    await openActionLink('blog', 'redeploy');
    await advanceTime(3000);

    expect(getDialog().getByText('Redeploy blog?')).toBeOnTheScreen();
  });

  it('is ignored where the action does not apply', async () => {
    const { openActionLink } = await renderWithoutPolling();

    await openActionLink('postgres', 'redeploy');

    expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
    expect(screen.queryByTestId('confirmation-dialog')).not.toBeOnTheScreen();
  });
});

describe('a resource that the server does not list', () => {
  it('is a skeleton until a poll has ended', async () => {
    const { fake, openResourceLink } = await renderWithoutPolling();
    fake.configure({ latencyMs: 100 });

    await openResourceLink('blog');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await advanceTime(3000);
    expect(screen.getByText('Not on this server')).toBeOnTheScreen();
  });

  it('is not called missing while the server is offline', async () => {
    const { fake, openResourceLink } = await renderWithoutPolling();
    fake.setFault(() => ({ type: 'networkError' }));

    await openResourceLink('blog');

    expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
  });

  it('is noticed by its history when the snapshot still has it', async () => {
    const { fake } = await renderWithoutPolling();
    fake.removeResource('api');

    await pressText('api');
    await advanceTime();

    expect(screen.getByText('Not on this server')).toBeOnTheScreen();
  });

  it('leads back to the Overview', async () => {
    const { openResourceLink } = await renderWithoutPolling();
    await openResourceLink('blog');

    await pressButton('Go to Overview');

    expect(screen.getByText('All quiet')).toBeOnTheScreen();
  });
});
