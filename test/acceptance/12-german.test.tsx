import { getDialog } from '../support/detail-screen';
import { installFakeClock } from '../support/fake-clock';
import { openTab, pressButton, pressText, renderAppWithServer } from '../support/render-app';
import { createActionFake } from '../support/run-action';

installFakeClock();

it('acceptance check 12: in German, all text of the Redeploy confirmation is German', async () => {
  await renderAppWithServer(createActionFake());
  await openTab('Settings');
  await pressButton(/^Language/);
  await pressText('Deutsch');
  await openTab('Übersicht');
  await pressText('api');

  await pressButton('Deployen');

  const expectedTexts = [
    'api neu deployen?',
    'Der neueste Stand wird gebaut und geht auf Production live.',
    'Shop · production',
    'Ohne Build-Cache',
    'Abbrechen',
    'Deployen',
  ];
  const dialog = getDialog();
  expect(dialog.getAllByText(/\w/)).toHaveLength(expectedTexts.length);
  for (const text of expectedTexts) expect(dialog.getByText(text)).toBeOnTheScreen();
});
