import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import errors from '@/test/fixtures/coolify/errors.json';
import { callFake, expectSampleResponse, getFakeJson } from '@/test/support/call-fake';

import { createFakeCoolify, type FakeCoolify } from './fake-coolify';

let fake: FakeCoolify;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:16:06Z') });
  fake = createFakeCoolify();
  fake.addApp({ name: 'storefront', uuid: 'app' });
});
afterEach(() => jest.useRealTimers());

async function readOutputs({ uuid }: { uuid: string }): Promise<string[]> {
  const { logs } = await getFakeJson(fake, `/deployments/${uuid}`);
  return JSON.parse(logs).map(({ output }: { output: string }) => output);
}

it('has no commit and no log while it is queued', async () => {
  fake.startDeployment('app', { queuedMs: SECOND_MS });

  expect(await getFakeJson(fake, '/deployments')).toMatchObject([
    { status: 'queued', commit: 'HEAD', commit_message: null, logs: null, finished_at: null },
  ]);
});

it('sends several active deployments as an object that is not in id order', async () => {
  const first = fake.startDeployment('app');
  const second = fake.startDeployment('app', { pullRequestId: 7 });

  const body = await getFakeJson(fake, '/deployments');

  expect(Array.isArray(body)).toBe(false);
  expect(Object.values(body)).toMatchObject([{ id: second.id }, { id: first.id }]);
});

it('runs until it is ended when it has no duration', async () => {
  const deployment = fake.startDeployment('app');
  jest.advanceTimersByTime(DAY_MS);
  expect(await getFakeJson(fake, '/deployments')).toMatchObject([{ status: 'in_progress' }]);

  fake.endDeployment(deployment, 'cancelled');

  expect(await getFakeJson(fake, `/deployments/${deployment.uuid}`)).toMatchObject({
    status: 'cancelled-by-user',
    finished_at: '2027-01-11T09:16:06.000000Z',
  });
});

it('appends the failure block after the status is failed', async () => {
  const deployment = fake.startDeployment('app');
  const failureLine = expect.stringMatching(/^Deployment failed: Command execution failed/);
  fake.endDeployment(deployment, 'failed');
  expect(await readOutputs(deployment)).not.toContainEqual(failureLine);

  jest.advanceTimersByTime(2 * SECOND_MS);

  expect(await readOutputs(deployment)).toContainEqual(failureLine);
});

it('serves custom and appended entries and nothing else', async () => {
  const deployment = fake.startDeployment('app', { logEntries: ['first'] });
  await readOutputs(deployment);

  fake.appendLog(deployment, [{ output: 'second', hidden: true }]);
  fake.endDeployment(deployment, 'failed');
  jest.advanceTimersByTime(MINUTE_MS);

  expect(await readOutputs(deployment)).toEqual(['first', 'second']);
});

it('streams a 60,000-line log by appending to it', async () => {
  const deployment = fake.startDeployment('app', { logLineCount: 60_000, durationMs: MINUTE_MS });
  jest.advanceTimersByTime(MINUTE_MS / 2);
  const earlierText = (await readOutputs(deployment)).join('\n');

  jest.advanceTimersByTime(MINUTE_MS / 2);

  const text = (await readOutputs(deployment)).join('\n');
  expect(text.startsWith(earlierText)).toBe(true);
  expect(earlierText.includes('package-60000.tgz')).toBe(false);
  expect(text.includes('package-60000.tgz')).toBe(true);
});

it('answers a page past the end with the count alone', async () => {
  fake.addEndedDeployment('app');

  const body = await getFakeJson(fake, '/deployments/applications/app?skip=1000000&take=1');

  expect(body).toEqual({ count: 1, deployments: [] });
});

it('refuses a page size of 0', async () => {
  const response = await callFake(fake, '/deployments/applications/app?take=0');

  await expectSampleResponse(response, errors.take_zero);
});

it('prunes the deployments that are older than 60 days', () => {
  fake.addEndedDeployment('app', { ageMs: 61 * DAY_MS });
  const recentDeployment = fake.addEndedDeployment('app', { ageMs: 59 * DAY_MS });

  fake.pruneHistory();

  expect(fake.listDeployments('app')).toEqual([recentDeployment]);
});

describe('on beta.420', () => {
  beforeEach(() => fake.configure({ version: 'beta.420' }));

  it('sends the finish time without a zone', async () => {
    const { uuid } = fake.addEndedDeployment('app');

    expect(await getFakeJson(fake, `/deployments/${uuid}`)).toMatchObject({
      finished_at: '2027-01-10 09:16:06',
    });
  });

  it('writes the old failure text', async () => {
    const deployment = fake.addEndedDeployment('app', { outcome: 'failed', ageMs: MINUTE_MS });

    const text = (await readOutputs(deployment)).join('\n');

    expect(text).toContain('Oops something is not okay');
    expect(text).not.toContain('Deployment failed: ');
  });
});
