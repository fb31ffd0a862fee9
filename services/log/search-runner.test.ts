import { installFakeClock } from '@/test/support/fake-clock';
import { createLogFake, openLogSession } from '@/test/support/log-session';

installFakeClock();

async function openSearch(logEntries, query: string) {
  const fake = createLogFake();
  const deployment = fake.startDeployment('api', { logEntries });
  const { session } = await openLogSession(fake, deployment);
  session.search(query);
  await jest.advanceTimersByTimeAsync(0);

  function getPosition() {
    const { currentMatchIndex, searchResult } = session.getState();
    return `${currentMatchIndex + 1}/${searchResult.matches.length}`;
  }
  return { fake, deployment, session, getPosition };
}

it('wraps from the first match to the last', async () => {
  const { session, getPosition } = await openSearch(['a', 'a', 'a'], 'a');
  session.moveToMatch(-1);
  expect(getPosition()).toBe('3/3');
});

it('wraps from the last match to the first', async () => {
  const { session, getPosition } = await openSearch(['a', 'a'], 'a');
  session.moveToMatch(1);
  session.moveToMatch(1);
  expect(getPosition()).toBe('1/2');
});

it('counts new matches and stays on the current one while the log streams', async () => {
  const { fake, deployment, session, getPosition } = await openSearch(['a', 'a'], 'a');
  session.moveToMatch(1);
  fake.appendLog(deployment, ['a']);
  await jest.advanceTimersByTimeAsync(2000);
  expect(getPosition()).toBe('2/3');
});

it('stays on the current match when commands are shown', async () => {
  const { session, getPosition } = await openSearch(
    [{ output: 'npm warn', command: 'npm ci' }],
    'npm',
  );
  session.setOptions({ showsCommands: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(getPosition()).toBe('2/2');
});

it('starts a new query at its first match', async () => {
  const { session, getPosition } = await openSearch(['ab', 'ab'], 'a');
  session.moveToMatch(1);
  session.search('ab');
  await jest.advanceTimersByTimeAsync(0);
  expect(getPosition()).toBe('1/2');
});

it('abandons a search whose query was cleared', async () => {
  const { session } = await openSearch(Array(100).fill('a'), '');
  // Every step then ends a slice.
  let nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 10));

  session.search('a');
  session.search('');
  await jest.advanceTimersByTimeAsync(1000);

  const { searchResult, document } = session.getState();
  expect([searchResult, document.segments.at(-1).lines]).toEqual([null, null]);
});
